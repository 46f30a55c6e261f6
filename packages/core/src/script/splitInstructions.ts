/** An abbreviation that never ends a sentence. */
const LEADING_ABBREVIATION =
  /(?:^|[\s(])(?:mrs?|ms|dr|approx|incl|excl|e\.g|i\.e|dhr|mevr|mw|bijv|ca|evt|o\.a|i\.v\.m|m\.b\.t|t\.a\.v|i\.p\.v)\.$/i;
/** An abbreviation that ends a sentence only before a capital letter. */
const TRAILING_ABBREVIATION = /(?:^|[\s\d])(?:(?:[a-z]\.){2,}|(?:etc|enz|min|max|nr)\.)$/i;
const LIST_MARKER = /^\s*(?:[-*•–]|\d{1,2}[.)](?=\s))\s*/;

/** A terminator before whitespace, or between two words that were typed without a space. */
const SENTENCE_END = /[.?!;…]+["'”’)]*\s+|[?!;](?=\p{L})|\p{Ll}{2}\.(?=\p{Lu}\p{Ll})/gu;

function continuesSentence(previousPart: string, part: string): boolean {
  if (LEADING_ABBREVIATION.test(previousPart)) return true;
  return TRAILING_ABBREVIATION.test(previousPart) && !/^\p{Lu}/u.test(part);
}

function splitLine(line: string): string[] {
  const sentences: string[] = [];
  for (const rawPart of line.replace(SENTENCE_END, '$&\n').split('\n')) {
    const part = rawPart.replace(/\s+/g, ' ').trim();
    const previousPart = sentences.at(-1);
    if (previousPart !== undefined && continuesSentence(previousPart, part)) {
      sentences[sentences.length - 1] = `${previousPart} ${part}`.trim();
    } else if (/[\p{L}\p{N}]/u.test(part)) {
      sentences.push(part);
    }
  }
  return sentences;
}

/**
 * Splits typed instructions into sentences. A doubtful boundary is a split, because merging would
 * make a private note part of a spoken sentence.
 */
export function splitInstructions(instructions: string): string[] {
  return instructions
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .split(/[\r\n]+/)
    .flatMap((line) => splitLine(line.replace(LIST_MARKER, '')));
}

import { normalizeText } from './text';

/** An abbreviation that never ends a sentence. */
const LEADING_ABBREVIATION =
  /(?:^|[\s(])(?:mrs?|ms|dr|approx|incl|excl|e\.g|i\.e|dhr|mevr|mw|bijv|ca|evt|o\.a|i\.v\.m|m\.b\.t|t\.a\.v|i\.p\.v)\.$/i;
/** An abbreviation that ends a sentence only before a capital letter. */
const TRAILING_ABBREVIATION = /(?:^|[\s\d])(?:(?:[a-z]\.){2,}|(?:etc|enz|min|max|nr)\.)$/i;
const LIST_MARKER = /^\s*(?:[-*•–]|\d{1,2}[.)](?=\s))\s*/;
/** A line such as "Ask him:", which applies to each item of the list below it. */
const LIST_HEADING = /^\s*((?:ask|tell|say|vraag|vertel|zeg)(?: \p{L}+){0,3}):\s*$/iu;

/** A terminator before whitespace, or between two words that were typed without a space. */
const SENTENCE_END = /[.?!;…]+["'”’)]*\s+|[?!;](?=\p{L})|\p{Ll}{2}\.(?=\p{Lu}\p{Ll})/gu;

/** "Ask if he has a car and tell him parking is free". */
const COMMAND_CONJUNCTION =
  /(?:,| (?:and|then|also|en|dan)){1,3} (?=(?:ask|tell|say|vraag|zeg|vertel) (?:him|her|them|if|whether|about|that|wh\w+|how|hem|haar|of|naar|dat|ook|wa\w+|hoe\w*)\b)/i;
/** "Ask if he has a car ask about his notice", but not "Tell him to ask about parking". */
const UNMARKED_COMMAND_START =
  /(?<!\b(?:to|can|will|should|must|not|please|pls|also|and|then|you|i|we|they|de|een|en|dan|ik)|['’](?:t|ll)) (?=(?:ask (?:if|whether|about)|tell (?:him|her)|vraag (?:of|naar)|zeg dat)\b)/i;

/** Splits a command at each further command in it. */
export function splitCommands(sentence: string): string[] {
  return sentence.split(COMMAND_CONJUNCTION).flatMap((part) => part.split(UNMARKED_COMMAND_START));
}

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

function expandLists(lines: string[]): string[] {
  let heading: string | undefined;
  return lines.flatMap((line, index) => {
    if (LIST_MARKER.test(line)) return line.replace(LIST_MARKER, heading ? `${heading} ` : '');
    heading = LIST_MARKER.test(lines[index + 1] ?? '') ? LIST_HEADING.exec(line)?.[1] : undefined;
    return heading ? [] : line;
  });
}

/**
 * Splits typed instructions into sentences. A doubtful boundary is a split, because merging would
 * make a private note part of a spoken sentence.
 */
export function splitInstructions(instructions: string): string[] {
  return expandLists(normalizeText(instructions).split(/[\r\n]+/)).flatMap(splitLine);
}

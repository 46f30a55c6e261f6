const PARENTHESIS = /\s*[([][^)\]]*[)\]]?/g;

/** The separators before a comment that the recruiter typed for their own use. */
const COMMENT_SEPARATORS = [
  // "Ask about salary - max 16", but not "8 - 17" or "Monday - Friday".
  /(?<!\d|day|dag) [-–—]+ | [-–—]+ (?!\d|\w+(?:day|dag)\b)/i,
  // "Ask about his car, he was vague", but not "Tell him if he is late, he must call".
  /(?:,|,? (?:because|but|want|maar)) (?=(?:s?he|hij|zij|ze)\b)(?<!^(?:tell|say|zeg|vertel) .*\b(?:if|when|als)\b.*)/i,
  // "Tell him the pay is 14.50, don't mention the bonus".
  /(?:,|,? but) (?=(?:don['’]?t|do not) (?:mention|say|tell|promise|go above|offer|push)\b)/i,
];

/** Separates the part of `sentence` that is meant for the candidate from the recruiter's asides. */
export function splitAsides(sentence: string): { mainPart: string; asides: string[] } {
  const asides = (sentence.match(PARENTHESIS) ?? []).map((aside) => aside.trim());
  let mainPart = sentence.replace(PARENTHESIS, '').trim();
  for (const separator of COMMENT_SEPARATORS) {
    const match = separator.exec(mainPart);
    if (match === null) continue;
    asides.push(mainPart.slice(match.index + match[0].length));
    mainPart = mainPart.slice(0, match.index);
  }
  return { mainPart, asides };
}

import type { Segment } from '../conversation/Conversation';
import { isInRanges } from '../conversation/segments';
import { HARMLESS_TERM, SENSITIVE_TERM } from '../vocabulary/sensitiveTerms';

/** A citizen service number has nine digits, or eight without its leading zero. */
const IDENTIFIER = /\d{8}/;
/** In two groups, eight digits are usually a range of years or times: "2026-2027". */
const GROUPED_IDENTIFIER = /\d{9}/;

/** "B.S.N." and "1234.56.782" read as they do without their periods. */
function removePeriods({ tokens, language }: Segment): Segment {
  return {
    tokens: tokens.map((token) =>
      token.word.includes('.') ? { ...token, word: token.word.replaceAll('.', '') } : token,
    ),
    language,
  };
}

function startsIdentifier(word: string, nextWord = ''): boolean {
  return IDENTIFIER.test(word) || (/\d$/.test(word) && GROUPED_IDENTIFIER.test(word + nextWord));
}

/** Returns the index of the first token about health, pregnancy, religion, origin or a BSN, or -1. */
export function findSensitiveIndex(segment: Segment): number {
  const normalized = removePeriods(segment);
  const terms = SENSITIVE_TERM.findAll(normalized);
  const exceptions = HARMLESS_TERM.findAll(normalized);
  return normalized.tokens.findIndex(
    ({ word }, index, tokens) =>
      startsIdentifier(word, tokens[index + 1]?.word) ||
      (isInRanges(index, terms) && !isInRanges(index, exceptions)),
  );
}

export function isSensitive(segment: Segment): boolean {
  return findSensitiveIndex(segment) !== -1;
}

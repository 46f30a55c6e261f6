import type { Segment } from '../conversation/Conversation';
import { isInRanges } from '../conversation/segments';
import { HARMLESS_TERM, SENSITIVE_TERM } from '../vocabulary/sensitiveTerms';

/** A citizen service number has nine digits, or eight without its leading zero. */
const IDENTIFIER = /\d{8}/;

/** Returns the index of the first token about health, pregnancy, religion, origin or a BSN, or -1. */
export function findSensitiveIndex(segment: Segment): number {
  const terms = SENSITIVE_TERM.findAll(segment);
  const exceptions = HARMLESS_TERM.findAll(segment);
  return segment.tokens.findIndex(
    ({ word }, index) =>
      IDENTIFIER.test(word) || (isInRanges(index, terms) && !isInRanges(index, exceptions)),
  );
}

export function isSensitive(segment: Segment): boolean {
  return findSensitiveIndex(segment) !== -1;
}

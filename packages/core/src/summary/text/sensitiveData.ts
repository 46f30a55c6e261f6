import { replaceWord } from '../../language';
import type { Segment } from '../conversation/Conversation';
import { isInRanges } from '../conversation/segments';
import { HARMLESS_TERM, SENSITIVE_TERM } from '../vocabulary/sensitiveTerms';

/** A citizen service number has nine digits, or eight without its leading zero. */
const IDENTIFIER = /\d{8}/;
/** In two groups, eight digits are usually a range of years or times: "2026-2027". */
const GROUPED_IDENTIFIER = /\d{9}/;

/** "B.S.N." and "1234.56.782" read as they do without their periods. */
function removePeriods(segment: Segment): Segment {
  const { tokens, language } = segment;
  if (!tokens.some(({ word }) => word.includes('.'))) return segment;
  return {
    tokens: tokens.map((token) => replaceWord(token, token.word.replaceAll('.', ''))),
    language,
  };
}

function startsIdentifier(word: string, nextWord = ''): boolean {
  return IDENTIFIER.test(word) || (/\d$/.test(word) && GROUPED_IDENTIFIER.test(word + nextWord));
}

/** Returns the indexes of the tokens that are part of a sensitive term or of a BSN. */
export function listSensitiveIndexes(segment: Segment): number[] {
  const normalized = removePeriods(segment);
  const terms = SENSITIVE_TERM.findAll(normalized);
  const exceptions = terms.length > 0 ? HARMLESS_TERM.findAll(normalized) : [];
  const indexes: number[] = [];
  normalized.tokens.forEach(({ word }, index, tokens) => {
    const isTerm = isInRanges(index, terms) && !isInRanges(index, exceptions);
    if (isTerm || startsIdentifier(word, tokens[index + 1]?.word)) indexes.push(index);
  });
  return indexes;
}

export function isSensitive(segment: Segment): boolean {
  return listSensitiveIndexes(segment).length > 0;
}

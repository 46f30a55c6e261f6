import type { Segment } from '../conversation/Conversation';
import { sliceSegment } from '../conversation/segments';
import {
  findSensitiveTerm,
  listPrivateRemarks,
  listUnknownPhrases,
  type Source,
} from '../text/privateWords';
import { SUBORDINATOR } from '../vocabulary/actionWords';
import { EMBEDDED_QUESTION_START, PREPOSITION } from '../vocabulary/grammar';
import {
  DETAIL_START,
  HARMLESS_LEAD_IN,
  PERSONAL_CLAUSE_START,
  PERSONAL_POSSESSIVE,
} from '../vocabulary/privateMatters';
import { REPORTING_VERBS } from '../vocabulary/verbIdioms';

/** Returns true when the unknown phrase at token `start` can describe a person's private life. */
function isPrivatePhrase(words: Segment, start: number, verb: string, source: Source): boolean {
  const head = sliceSegment(words, 0, start + 1);
  if (PERSONAL_CLAUSE_START.occursIn(head)) return true;
  if (HARMLESS_LEAD_IN.matchBefore(words, start)) return false;
  // The object of "order" or "ring" is a thing or a party; that of "mention" can be any subject.
  if (!DETAIL_START.occursIn(head) && !REPORTING_VERBS.has(verb)) return false;
  return (
    PERSONAL_POSSESSIVE.matchBefore(words, start) !== null || listPrivateRemarks(source).length > 0
  );
}

/** Returns the start of the clause or the prepositional phrase that holds token `index`, or 0. */
function findPhraseStart(words: Segment, index: number): number {
  const clauseStarts = [EMBEDDED_QUESTION_START, SUBORDINATOR, PERSONAL_CLAUSE_START]
    .flatMap((opening) => opening.findFirst(words)?.start ?? [])
    .filter((start) => start <= index);
  if (clauseStarts.length > 0) return Math.min(...clauseStarts);
  return PREPOSITION.findAll(sliceSegment(words, 0, index + 1)).at(-1)?.start ?? 0;
}

/** Cuts a complement before its first private phrase: "call the client | about your surgery". */
export function removePrivatePhrase(words: Segment, verb: string, source: Source): Segment {
  const indexes = [
    findSensitiveTerm(words, source) ?? [],
    listUnknownPhrases(words).find((start) => isPrivatePhrase(words, start, verb, source)) ?? [],
  ].flat();
  if (indexes.length === 0) return words;
  return sliceSegment(words, 0, findPhraseStart(words, Math.min(...indexes)));
}

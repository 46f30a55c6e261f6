import type { Segment } from '../conversation/Conversation';
import { isContentWord, sliceSegment } from '../conversation/segments';
import {
  findSensitiveTerm,
  isNearPrivateRemark,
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
  PERSONAL_REASON_LEAD_IN,
  PERSONNEL_FILE,
  REPORTED_SPEECH_START,
} from '../vocabulary/privateMatters';
import { REPORTING_VERBS } from '../vocabulary/verbIdioms';

/** Returns the start of a clause that says something about a person, or Infinity. */
function findStatementStart(words: Segment): number {
  const reported = REPORTED_SPEECH_START.findAll(words).find(({ start }) =>
    isContentWord(words, start - 1),
  );
  return Math.min(
    reported?.start ?? Infinity,
    PERSONAL_CLAUSE_START.findFirst(words)?.start ?? Infinity,
  );
}

/** Returns true when the unknown phrase at token `start` can describe a person's private life. */
function isPrivatePhrase(words: Segment, start: number, verb: string, source: Source): boolean {
  if (findStatementStart(words) <= start) return true;
  if (PERSONAL_REASON_LEAD_IN.matchBefore(words, start)) return true;
  if (HARMLESS_LEAD_IN.matchBefore(words, start)) return false;
  // The object of "order" or "ring" is a thing or a party; that of "mention" can be any subject.
  const isInformation =
    DETAIL_START.occursIn(sliceSegment(words, 0, start + 1)) ||
    REPORTING_VERBS.has(verb) ||
    PERSONNEL_FILE.occursIn(words);
  if (!isInformation) return false;
  return PERSONAL_POSSESSIVE.matchBefore(words, start) !== null || isNearPrivateRemark(source);
}

/** Returns the start of the clause or the prepositional phrase that holds token `index`, or 0. */
function findPhraseStart(words: Segment, index: number): number {
  const clauseStart = Math.min(
    findStatementStart(words),
    ...[EMBEDDED_QUESTION_START, SUBORDINATOR].flatMap(
      (opening) => opening.findFirst(words)?.start ?? [],
    ),
  );
  if (clauseStart <= index) return clauseStart;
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

import { scanTokens, type TokenRange } from '../../language';
import { OWN_ABILITY, START_PREPOSITION } from '../vocabulary/availability';
import {
  CONJUNCTION,
  CONNECTIVE,
  EMBEDDING_VERB,
  INCOMPLETE_ENDING,
  LIST_ITEM,
  NON_BOUNDARY,
  OPENING_ADVERB,
  PHRASE_WITH_COMMA,
  RAW_CLAUSE_START,
  SHARED_SUBJECT_CONJUNCT,
} from '../vocabulary/clauseBoundaries';
import {
  CERTAIN_SUBJECT_VERB,
  FRONTED_ADVERB,
  FRONTED_OBJECT,
  FRONTED_PHRASE,
  FRONTED_PREPOSITION,
  PREDICATE,
  QUESTION_INVERSION,
  STATEMENT_INVERSION,
  SUBJECT_VERB,
  SUBORDINATING_WORD,
  VERB_SUBJECT,
} from '../vocabulary/clauseCores';
import {
  DISCOURSE_MARKER,
  EMBEDDED_QUESTION_START,
  PERSONAL_SUBJECT,
  QUESTION_WORD,
  SUBJECT_PRONOUN,
} from '../vocabulary/grammar';
import { DELIVERABLE } from '../vocabulary/nouns';
import type { Segment } from './Conversation';
import { isContentWord, sliceSegment } from './segments';

/** Bounds the work per clause, which keeps the summarizer linear on any input. */
const MAX_CLAUSE_LENGTH = 48;
/** The longest question phrase before its verb: "how many hours a week". */
const MAX_QUESTION_PHRASE_LENGTH = 7;
/** The same before a subject: "how many hours | you want". */
const MAX_EMBEDDED_QUESTION_PHRASE_LENGTH = 3;

/** A subject with its finite verb. Each clause has at most one. */
interface ClauseCore extends TokenRange {
  isInverted: boolean;
}

function matchCoreAt(utterance: Segment, start: number): ClauseCore | null {
  const inverted = VERB_SUBJECT.matchAt(utterance, start);
  if (inverted) {
    return CERTAIN_SUBJECT_VERB.matchAt(utterance, start + 1)
      ? null
      : { start, end: inverted.end, isInverted: true };
  }
  const hasUnlistedVerb =
    SUBJECT_PRONOUN.matchAt(utterance, start) &&
    isContentWord(utterance, start + 1) &&
    !SUBORDINATING_WORD.matchAt(utterance, start - 1);
  if (hasUnlistedVerb) return { start, end: start + 2, isInverted: false };
  const value = FRONTED_PHRASE.matchAt(utterance, start);
  const end = (
    SUBJECT_VERB.matchAt(utterance, start) ??
    (value && PREDICATE.matchAt(utterance, value.end))
  )?.end;
  if (end === undefined) return null;
  // In "thank you can you come", the verb belongs to the subject after it.
  const isVerbTaken =
    !SUBJECT_PRONOUN.matchAt(utterance, start) &&
    VERB_SUBJECT.matchAt(utterance, end - 1) &&
    (end - start > 2 || value || PERSONAL_SUBJECT.matchAt(utterance, end));
  return isVerbTaken ? null : { start, end, isInverted: false };
}

/** Returns where a date, an amount or an object that belongs to `core` starts in `gap`. */
function findFrontedStart(utterance: Segment, gap: Segment, core: ClauseCore): number | undefined {
  const isFirstCore = gap.tokens.length === core.start;
  const openingIndex = DISCOURSE_MARKER.skipForward(gap, 0);
  const phrase = FRONTED_PHRASE.matchBefore(gap);
  const opensClause =
    phrase &&
    ((isFirstCore && openingIndex >= phrase.start) || CONNECTIVE.matchBefore(gap, phrase.start));
  if (!core.isInverted) {
    const isStartDate =
      phrase &&
      START_PREPOSITION.matchAt(gap, phrase.start) &&
      OWN_ABILITY.matchAt(utterance, core.start);
    return isStartDate || (opensClause && gap.language === 'en') ? phrase.start : undefined;
  }
  // "Dertig | krijg ik ook reiskosten" is an answer followed by a question.
  if (gap.language === 'en' || QUESTION_INVERSION.matchAt(utterance, core.start)) return undefined;
  if (isFirstCore && FRONTED_PREPOSITION.matchAt(gap, openingIndex)) return openingIndex;
  if (opensClause) return phrase.start;
  const object = phrase ?? FRONTED_OBJECT.matchBefore(gap);
  const isStatement =
    STATEMENT_INVERSION.matchAt(utterance, core.start) ??
    (object && CONNECTIVE.matchBefore(gap, object.start));
  return isStatement ? object?.start : undefined;
}

/** Returns where the clause of `core` starts in `gap`, the tokens since the previous core. */
function findClauseStart(utterance: Segment, gap: Segment, core: ClauseCore): number {
  const gapLength = gap.tokens.length;
  const maxLength = core.isInverted
    ? MAX_QUESTION_PHRASE_LENGTH
    : MAX_EMBEDDED_QUESTION_PHRASE_LENGTH;
  const adverb = core.isInverted ? FRONTED_ADVERB.matchBefore(gap) : null;
  const opener = adverb ?? QUESTION_WORD.findFirst(gap, Math.max(0, gapLength - maxLength));
  const start = opener?.start ?? findFrontedStart(utterance, gap, core) ?? gapLength;
  return CONNECTIVE.skipBackward(gap, OPENING_ADVERB.skipBackward(gap, start));
}

function listCoreBoundaries(utterance: Segment): number[] {
  const cores = scanTokens(utterance.tokens, (start) => matchCoreAt(utterance, start));
  return cores.map((core, index) => {
    const gapStart = cores[index - 1]?.end ?? 0;
    return (
      gapStart + findClauseStart(utterance, sliceSegment(utterance, gapStart, core.start), core)
    );
  });
}

/** Returns the token indexes at which the grammar suggests that a clause starts. */
function findBoundaries(utterance: Segment, isPunctuated: boolean): Set<number> {
  const coreBoundaries = listCoreBoundaries(utterance).filter(
    (index) => !isPunctuated || CONNECTIVE.matchAt(utterance, index),
  );
  const markers = CONJUNCTION.findAll(utterance).concat(
    isPunctuated ? [] : RAW_CLAUSE_START.findAll(utterance),
  );
  const markerBoundaries = markers
    .map(({ start }) => start)
    .filter((index) => !NON_BOUNDARY.matchAt(utterance, index));
  return new Set([...coreBoundaries, ...markerBoundaries]);
}

/** Returns true when the words from `index` are the object of `clause`: "ask | if they pay". */
function isContinuation(clause: Segment, utterance: Segment, index: number): boolean {
  if (CONNECTIVE.skipForward(clause, 0) === clause.tokens.length) return true;
  if (INCOMPLETE_ENDING.matchBefore(clause)) return true;
  if (SHARED_SUBJECT_CONJUNCT.matchAt(utterance, index) && SUBJECT_PRONOUN.occursIn(clause)) {
    return true;
  }
  if ((INCOMPLETE_ENDING.matchBefore(utterance, index + 1)?.start ?? index) < index) return true;
  return (
    EMBEDDED_QUESTION_START.matchAt(utterance, index) !== null && EMBEDDING_VERB.occursIn(clause)
  );
}

/** Returns true for the comma in "Monday, 15 March" and in "the contract, the rules and the address". */
function isInsidePhrase(utterance: Segment, index: number): boolean {
  if (PHRASE_WITH_COMMA.matchAt(utterance, index)) return true;
  const followsNoun =
    LIST_ITEM.matchAt(utterance, index + 1) && DELIVERABLE.matchAt(utterance, index);
  return Boolean(followsNoun) && !SUBJECT_VERB.matchAt(utterance, index + 1);
}

/** Splits an utterance at its punctuation and wherever a new subject and verb begin. */
export function splitClauses(utterance: Segment, isPunctuated: boolean): Segment[] {
  const boundaries = findBoundaries(utterance, isPunctuated);
  const clauses: Segment[] = [];
  let start = 0;
  utterance.tokens.forEach(({ punctuation }, index) => {
    const end = index + 1;
    const isPunctuationBoundary =
      punctuation === ',' ? !isInsidePhrase(utterance, index) : punctuation !== '';
    const isBoundary =
      isPunctuationBoundary ||
      end === utterance.tokens.length ||
      end - start === MAX_CLAUSE_LENGTH ||
      (boundaries.has(end) && !isContinuation(sliceSegment(utterance, start, end), utterance, end));
    if (!isBoundary) return;
    clauses.push(sliceSegment(utterance, start, end));
    start = end;
  });
  return clauses;
}

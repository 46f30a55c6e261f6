import type { TokenRange } from '../../language';
import type { Clause, Segment } from '../conversation/Conversation';
import {
  concatSegments,
  listContentWords,
  overlapsRanges,
  sliceSegment,
} from '../conversation/segments';
import { COORDINATOR, THING_PRONOUN } from '../vocabulary/actionWords';
import { CONNECTIVE } from '../vocabulary/clauseBoundaries';
import { STATEMENT_INVERSION } from '../vocabulary/clauseCores';
import type { Frame } from '../vocabulary/Frame';
import { DETERMINER, DISCOURSE_MARKER, SUBJECT_PRONOUN } from '../vocabulary/grammar';
import { EXCLAMATION } from '../vocabulary/nonTasks';
import { DELIVERABLE } from '../vocabulary/nouns';
import { BASE_FORMS, VERB_CLASSES } from '../vocabulary/verbs';
import { isFalseMarker } from './isFalseMarker';
import { type Action, findFollowingVerb, parseAction } from './parseAction';
import { parseUnlistedVerb } from './parseUnlistedVerb';
import { createSpeechAct, type SpeechAct } from './SpeechAct';

function isFrontedObject(clause: Clause, marker: TokenRange, phrase: Segment): boolean {
  if (listContentWords(phrase).length === 0) return clause.language === 'nl';
  // In English, words that start with a subject are a clause of their own.
  if (clause.language === 'en' && SUBJECT_PRONOUN.matchAt(phrase, 0)) return false;
  if (DELIVERABLE.occursIn(phrase) || THING_PRONOUN.matchAt(phrase, 0)) return true;
  return (
    DETERMINER.matchAt(phrase, 0) !== null &&
    STATEMENT_INVERSION.matchAt(clause, marker.start) !== null
  );
}

/** Returns an object that precedes the marker, as in "het contract stuur ik". */
function getFrontedPhrase(clause: Clause, marker: TokenRange): Segment {
  const openingEnd = EXCLAMATION.skipForward(clause, DISCOURSE_MARKER.skipForward(clause, 0));
  const start = CONNECTIVE.skipForward(clause, openingEnd);
  const phrase = sliceSegment(clause, Math.min(start, marker.start), marker.start);
  return isFrontedObject(clause, marker, phrase) ? phrase : sliceSegment(clause, 0, 0);
}

function parseFramedAction(
  clause: Clause,
  frame: Frame,
  marker: TokenRange,
  end: number,
): Action | null {
  const fronted = frame.verbClasses ? sliceSegment(clause, 0, 0) : getFrontedPhrase(clause, marker);
  const rest = sliceSegment(clause, marker.end, end);
  if (frame.verb === 'following') {
    const predicate = concatSegments(fronted, rest);
    return parseAction(predicate, findFollowingVerb(predicate, fronted.tokens.length));
  }
  if (frame.verb === 'inside') {
    const verbIndex = clause.tokens
      .slice(0, marker.end)
      .findLastIndex(({ word }) => BASE_FORMS[clause.language].has(word));
    // The rest of the marker is the subject, unless the subject is a name before it.
    const verb = sliceSegment(clause, verbIndex, frame.verbClasses ? marker.end : verbIndex + 1);
    return parseAction(concatSegments(fronted, verb, rest), fronted.tokens.length);
  }
  if (frame.verb === 'unlisted') return parseUnlistedVerb(clause, marker, end);
  const verb = frame.verb[clause.language];
  const verbClass = VERB_CLASSES[clause.language].get(verb) ?? 'contact';
  return { verb, verbClass, complement: concatSegments(fronted, rest) };
}

/** Parses what follows "and": another verb, or another object and date for the same verb. */
function parseConjunct(clause: Clause, range: TokenRange, previous: Action | null): Action | null {
  const conjunct = sliceSegment(clause, range.start, range.end);
  const startsWithVerb = BASE_FORMS[clause.language].has(conjunct.tokens[0]?.word ?? '');
  const isNoun =
    DELIVERABLE.matchAt(conjunct, 1) ??
    (conjunct.tokens.length === 1 && DELIVERABLE.matchAt(conjunct, 0));
  if (startsWithVerb && !isNoun) return parseAction(conjunct, 0);
  const action =
    clause.language === 'nl' ? parseAction(conjunct, findFollowingVerb(conjunct, 0)) : null;
  if (action) return action;
  const hasDatesOnBothSides =
    clause.dates.some(({ end }) => end < range.start) && overlapsRanges(range, clause.dates);
  return previous && hasDatesOnBothSides && DELIVERABLE.occursIn(conjunct)
    ? { ...previous, complement: conjunct }
    : null;
}

/** Parses the clause around a marker of `frame`: two acts when it joins them with "and". */
export function parseFrame(clause: Clause, frame: Frame, marker: TokenRange): SpeechAct[] {
  if (isFalseMarker(clause, frame, marker)) return [];
  const { kind } = frame;
  const { length } = clause.tokens;
  for (const coordinator of COORDINATOR.findAll(clause).filter(
    ({ start }) => start >= marker.end,
  )) {
    const first = parseFramedAction(clause, frame, marker, coordinator.start);
    const secondRange = { start: coordinator.end, end: length };
    const second = parseConjunct(clause, secondRange, first);
    // "I'll sleep on it | and ring you tomorrow."
    if (!first && second && overlapsRanges(secondRange, clause.dates)) {
      return [createSpeechAct(second, secondRange, kind, clause)];
    }
    if (first && second) {
      return [
        createSpeechAct(first, { start: 0, end: coordinator.start }, kind, clause),
        createSpeechAct(second, secondRange, kind, clause),
      ];
    }
  }
  const action = parseFramedAction(clause, frame, marker, length);
  return action ? [createSpeechAct(action, { start: 0, end: length }, kind, clause)] : [];
}

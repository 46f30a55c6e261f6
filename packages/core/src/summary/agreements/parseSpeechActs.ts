import type { TokenRange } from '../../language';
import type { Clause, Segment, Side } from '../conversation/Conversation';
import {
  getOtherSide,
  getSiblingClause,
  listContentWords,
  overlapsRanges,
  removeRanges,
  sliceSegment,
} from '../conversation/segments';
import { isCondition } from '../conversation/sentences';
import {
  BACK_REFERENCE,
  COORDINATOR,
  LISTENER_PRONOUN,
  SPEAKER_PRONOUN,
  THING_PRONOUN,
} from '../vocabulary/actionWords';
import {
  COLLECTIVE_SUBJECT,
  CONNECTIVE,
  DISCOURSE_MARKER,
  EMBEDDED_QUESTION_START,
  SUBJECT_PRONOUN,
  VERB_SUBJECT,
} from '../vocabulary/grammar';
import { HABIT, HARMLESS_CONDITION, UNCERTAINTY } from '../vocabulary/modality';
import { DELIVERABLE, PARTY, WORKED_HOURS } from '../vocabulary/nouns';
import { FALSE_NEGATION } from '../vocabulary/replies';
import {
  DELIVERY_CUE,
  type Frame,
  FRAMES,
  FUTURE_CUE,
  LOOKUP,
  NON_TASK,
  type SpeechActKind,
  VERB_NEGATION,
} from '../vocabulary/speechActs';
import { BASE_FORMS, VERB_CLASSES } from '../vocabulary/verbs';
import { type Action, findFollowingVerb, hasPronounObject, parseAction } from './parseAction';
import { listKeywords } from './references';

/** A promise, offer or request, and the tokens of its clause that express it. */
export interface SpeechAct extends Action, TokenRange {
  kind: SpeechActKind;
  clause: Clause;
}

const DO_VERBS = ['do', 'doen'];

export function getAssignee({ kind, clause }: SpeechAct): Side {
  return kind === 'request' || kind === 'need' ? getOtherSide(clause.side) : clause.side;
}

function concatSegments(...segments: [Segment, ...Segment[]]): Segment {
  return { language: segments[0].language, tokens: segments.flatMap(({ tokens }) => tokens) };
}

/** Returns an object that precedes the marker, as in "het contract stuur ik". */
function getFrontedPhrase(clause: Clause, marker: TokenRange): Segment {
  const start = CONNECTIVE.skipForward(clause, DISCOURSE_MARKER.skipForward(clause, 0));
  const phrase = sliceSegment(clause, Math.min(start, marker.start), marker.start);
  const isObject =
    listContentWords(phrase).length === 0
      ? clause.language === 'nl'
      : DELIVERABLE.occursIn(phrase) || THING_PRONOUN.matchAt(phrase, 0);
  return isObject ? phrase : sliceSegment(clause, 0, 0);
}

function parseFramedAction(
  clause: Clause,
  frame: Frame,
  marker: TokenRange,
  end: number,
): Action | null {
  // "Kan je" is no request in "ik kan je bellen".
  if (frame.kind === 'request' && SUBJECT_PRONOUN.matchAt(clause, marker.start - 1)) return null;
  const fronted = getFrontedPhrase(clause, marker);
  const rest = sliceSegment(clause, marker.end, end);
  if (frame.verb === 'following') {
    const predicate = concatSegments(fronted, rest);
    return parseAction(predicate, findFollowingVerb(predicate, fronted.tokens.length));
  }
  if (frame.verb === 'inside') {
    // "We move" is no promise in "can we move it".
    if (VERB_SUBJECT.matchAt(clause, marker.start - 1)) return null;
    const verbs = clause.tokens
      .slice(marker.start, marker.end)
      .filter(({ word }) => BASE_FORMS[clause.language].has(word));
    const verb = { language: clause.language, tokens: verbs.slice(-1) };
    return parseAction(concatSegments(fronted, verb, rest), fronted.tokens.length);
  }
  const verb = frame.verb[clause.language];
  const verbClass = VERB_CLASSES[clause.language].get(verb) ?? 'task';
  return { verb, verbClass, complement: concatSegments(fronted, rest) };
}

/** Parses what follows "and": another verb, or another object and date for the same verb. */
function parseConjunct(clause: Clause, range: TokenRange, previous: Action): Action | null {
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
  return hasDatesOnBothSides && DELIVERABLE.occursIn(conjunct)
    ? { ...previous, complement: conjunct }
    : null;
}

function parseFrame(clause: Clause, frame: Frame, marker: TokenRange): SpeechAct[] {
  const { kind } = frame;
  const { length } = clause.tokens;
  for (const coordinator of COORDINATOR.findAll(clause).filter(
    ({ start }) => start >= marker.end,
  )) {
    const first = parseFramedAction(clause, frame, marker, coordinator.start);
    const secondRange = { start: coordinator.end, end: length };
    const second = first && parseConjunct(clause, secondRange, first);
    if (first && second) {
      return [
        { ...first, start: 0, end: coordinator.start, kind, clause },
        { ...second, ...secondRange, kind, clause },
      ];
    }
  }
  const action = parseFramedAction(clause, frame, marker, length);
  return action ? [{ ...action, start: 0, end: length, kind, clause }] : [];
}

export function isAboutWork(action: Action): boolean {
  const cues = [
    DELIVERABLE,
    WORKED_HOURS,
    PARTY,
    LISTENER_PRONOUN,
    SPEAKER_PRONOUN,
    BACK_REFERENCE,
  ];
  return (
    action.verbClass === 'transfer' ||
    action.complement.tokens.length === 0 ||
    hasPronounObject(action) ||
    cues.some((cue) => cue.occursIn(action.complement))
  );
}

/** Returns true when a present-tense clause is about work that is still to be done. */
function pointsToFuture(act: SpeechAct, frame: Frame): boolean {
  const { clause, verbClass } = act;
  if (clause.dates.some(({ kind }) => kind !== 'past')) return true;
  if (frame.verb === 'following') return verbClass === 'inquiry' || verbClass === 'transfer';
  if (frame.verb !== 'inside') return DELIVERY_CUE.occursIn(clause);
  // A recruiter seldom describes their routine, and a candidate often does.
  if (clause.side === 'user' && act.kind === 'commitment') {
    return (
      FUTURE_CUE.occursIn(clause) ||
      (clause.language === 'nl' && verbClass !== 'light' && isAboutWork(act))
    );
  }
  return FUTURE_CUE.occursIn(clause) && isAboutWork(act);
}

/** Returns true when the speaker looks something up while the other party waits. */
function isLookup({ clause, verbClass, complement }: SpeechAct): boolean {
  if (verbClass !== 'inquiry' || clause.dates.length > 0 || PARTY.occursIn(complement))
    return false;
  return [-1, 0, 1].some((offset) => {
    const sibling = getSiblingClause(clause, offset);
    return sibling && LOOKUP.occursIn(sibling);
  });
}

/** Returns true when the words describe a piece of work, or refer to one with a pronoun. */
function isTask(act: SpeechAct, frame: Frame): boolean {
  if ((frame.isAmbiguous && !pointsToFuture(act, frame)) || isLookup(act)) return false;
  const isImpliedTransfer = typeof frame.verb !== 'string' && act.verbClass === 'transfer';
  if (act.verbClass !== 'light' && !isImpliedTransfer) return true;
  const isPassive = frame.kind === 'need' && frame.verb === 'inside';
  // Dutch drops the pronoun: "doe ik meteen".
  const isElliptical =
    frame.kind === 'commitment' &&
    DO_VERBS.includes(act.verb) &&
    act.clause.contentWords.length === 0 &&
    act.complement.tokens.every(({ value }) => value === undefined) &&
    !COLLECTIVE_SUBJECT.occursIn(act.clause);
  if (isPassive || isElliptical || DELIVERABLE.occursIn(act.complement)) return true;
  return hasPronounObject(act) && (!isImpliedTransfer || listKeywords(act.complement).length === 0);
}

function isDenied(clause: Clause): boolean {
  const embeddedStart = EMBEDDED_QUESTION_START.findFirst(clause, 2)?.start;
  const mainClause = sliceSegment(clause, 0, embeddedStart);
  return VERB_NEGATION.occursIn(removeRanges(mainClause, FALSE_NEGATION.findAll(mainClause)));
}

export function isHypothetical(clause: Clause): boolean {
  if (!clause.isQuestion && UNCERTAINTY.occursIn(clause)) return true;
  const conditions = clause.sentence.clauses.filter(
    (sibling) => isCondition(sibling) && !HARMLESS_CONDITION.occursIn(sibling),
  );
  const hasDueDate =
    !isCondition(clause) &&
    clause.dates.some(({ kind, dueDate }) => dueDate && kind !== 'immediate');
  return conditions.some((condition) => !hasDueDate || UNCERTAINTY.occursIn(condition));
}

/** Returns the promises, offers and requests in a clause: two when it joins them with "and". */
export function parseSpeechActs(clause: Clause): SpeechAct[] {
  for (const frame of FRAMES) {
    const marker = frame.marker.findFirst(clause);
    const acts = marker
      ? parseFrame(clause, frame, marker).filter((act) => isTask(act, frame))
      : [];
    if (acts.length === 0) continue;
    if (isDenied(clause) || isHypothetical(clause) || HABIT.occursIn(clause)) return [];
    return acts.filter(({ start, end }) => !NON_TASK.occursIn(sliceSegment(clause, start, end)));
  }
  return [];
}

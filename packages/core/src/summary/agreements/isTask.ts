import type { Clause } from '../conversation/Conversation';
import {
  isContentWord,
  listContentWords,
  listSiblingClauses,
  sliceSegment,
} from '../conversation/segments';
import { isAsked } from '../conversation/topics';
import {
  BACK_REFERENCE,
  DEADLINE_PREPOSITION,
  ELLIPTICAL_OBJECT,
  LISTENER_PRONOUN,
  SPEAKER_PRONOUN,
  THING_SUBJECT,
} from '../vocabulary/actionWords';
import { START_STATEMENT } from '../vocabulary/availability';
import { BEFORE_HOUR, SHORTLY } from '../vocabulary/deadlines';
import type { Frame } from '../vocabulary/Frame';
import { COLLECTIVE_SUBJECT, PREPOSITION } from '../vocabulary/grammar';
import { MEETING, MEETING_NAME } from '../vocabulary/meetings';
import { DELIVERABLE, PARTY, WORKED_HOURS } from '../vocabulary/nouns';
import {
  BRINGING,
  CREATION,
  DELIVERY_CUE,
  FUTURE_CUE,
  HANDOVER_CUE,
  INDEFINITE_OBJECT,
  LOOKUP,
  OTHER_MAIN_VERB,
  SPOKEN_DETAIL,
} from '../vocabulary/speechActs';
import { DO_VERBS } from '../vocabulary/verbIdioms';
import { hasPronounObject } from './complements';
import { hasDeadline } from './findDueDate';
import type { Action } from './parseAction';
import { listKeywords } from './references';
import type { SpeechAct } from './SpeechAct';

const TASK_OBJECTS = [DELIVERABLE, WORKED_HOURS, ELLIPTICAL_OBJECT];
const WORK_CUES = [
  DELIVERABLE,
  WORKED_HOURS,
  PARTY,
  LISTENER_PRONOUN,
  SPEAKER_PRONOUN,
  BACK_REFERENCE,
];

/** Returns true when an action names a document or a party, or refers back to one. */
export function isAboutWork(action: Action): boolean {
  const { complement } = action;
  const isElliptical = listContentWords(complement).length === 0;
  return (
    isElliptical || hasPronounObject(action) || WORK_CUES.some((cue) => cue.occursIn(complement))
  );
}

function hasFutureDate({ dates }: Clause): boolean {
  return dates.some(({ kind }) => kind !== 'past' && kind !== 'month');
}

/** A recruiter seldom describes their routine, so a weak cue makes their present tense a promise. */
function isPresentTensePromise(act: SpeechAct): boolean {
  const { clause, verbClass } = act;
  if (FUTURE_CUE.occursIn(clause) || CREATION.occursIn(clause)) return true;
  return clause.language === 'nl' && verbClass !== 'light' && isAboutWork(act);
}

/** Returns true when a present-tense clause is about work that is still to be done. */
function pointsToFuture(act: SpeechAct, frame: Frame): boolean {
  const { clause, verbClass } = act;
  if (hasFutureDate(clause) || BEFORE_HOUR.occursIn(clause)) return true;
  if (frame.verb === 'following') return verbClass !== 'light' && verbClass !== 'task';
  if (frame.verb !== 'inside') return DELIVERY_CUE.occursIn(clause);
  if (clause.side === 'user' && act.kind === 'commitment') return isPresentTensePromise(act);
  if (!FUTURE_CUE.occursIn(clause)) return false;
  if (verbClass === 'transfer' && !BRINGING.occursIn(clause)) return true;
  return isAboutWork(act) && !INDEFINITE_OBJECT.matchBefore(clause);
}

/** Returns true when the speaker looks something up, or asks for a detail, during the call. */
function happensInCall({ clause, verbClass, complement }: SpeechAct): boolean {
  if (clause.dates.length > 0 || verbClass === 'transfer' || PARTY.occursIn(complement)) {
    return false;
  }
  if (SPOKEN_DETAIL.occursIn(clause)) return true;
  if (verbClass === 'task' || verbClass === 'contact') return false;
  return listSiblingClauses(clause, -1, 1).some((sibling) => LOOKUP.occursIn(sibling));
}

/** Dutch drops the pronoun of "I'll do it": "doe ik meteen". */
function isBareDo({ verb, complement }: SpeechAct): boolean {
  return DO_VERBS.has(verb) && complement.tokens.every(({ value }) => value === undefined);
}

function isDatedWork(clause: Clause): boolean {
  if (START_STATEMENT.occursIn(clause) || MEETING.occursIn(clause)) return false;
  if (hasDeadline(clause)) return true;
  const hasDueTime = clause.clockTimes.length > 0 && DEADLINE_PREPOSITION.occursIn(clause);
  return (
    clause.side === 'user' && (hasDueTime || SHORTLY.occursIn(clause) || CREATION.occursIn(clause))
  );
}

function hasTaskObject(act: SpeechAct): boolean {
  return hasPronounObject(act) || TASK_OBJECTS.some((object) => object.occursIn(act.complement));
}

/** A verb such as "do" or "get", or an unlisted one, is a task through its object or its deadline. */
function isLightVerbTask(act: SpeechAct, frame: Frame): boolean {
  const { clause, kind } = act;
  const isPassive = kind === 'need' && frame.verb === 'inside';
  if (isPassive || hasTaskObject(act)) return true;
  if (kind !== 'commitment' || COLLECTIVE_SUBJECT.occursIn(clause)) return false;
  return clause.contentWords.length === 0 ? isBareDo(act) : isDatedWork(clause);
}

/** A document noun is no object when it modifies the next noun: "contract hours". */
function hasDeliverableObject({ clause, complement }: SpeechAct): boolean {
  const canBeModifier = clause.utterance.isPunctuated && clause.dates.length === 0;
  return DELIVERABLE.findAll(complement).some(
    ({ end }) => !canBeModifier || !isContentWord(complement, end),
  );
}

/** Returns true for "a video call with the owner", and false for "the intake form". */
function hasMeetingObject({ complement }: SpeechAct): boolean {
  const object = sliceSegment(complement, 0, PREPOSITION.findFirst(complement)?.start);
  const meeting = MEETING_NAME.findFirst(object);
  return meeting !== null && !isContentWord(object, meeting.end);
}

/** "You'll get" and "I need" are tasks when their object is something to hand over. */
function isHandover(act: SpeechAct): boolean {
  const { clause, complement } = act;
  if (OTHER_MAIN_VERB.occursIn(complement) || hasMeetingObject(act)) return false;
  if (hasDeliverableObject(act)) return true;
  const hasDate = clause.dates.length > 0 || BEFORE_HOUR.occursIn(clause);
  const hasKeywords = listKeywords(complement).length > 0;
  if (hasPronounObject(act)) return hasDate || !hasKeywords;
  if (hasDate && THING_SUBJECT.matchAt(clause, 0)) return true;
  return hasKeywords && HANDOVER_CUE.occursIn(clause) && !MEETING.occursIn(clause);
}

/** Returns false when `frame` is limited to another speaker or to other verbs. */
function fitsFrame(
  { clause, verbClass, complement }: SpeechAct,
  { side, verbClasses }: Frame,
): boolean {
  if (side && side !== clause.side) return false;
  return (
    !verbClasses || (verbClasses.includes(verbClass) && !SPEAKER_PRONOUN.matchAt(complement, 0))
  );
}

/** "When could you move over?" asks for a start date. */
function asksForStartDate(act: SpeechAct): boolean {
  if (act.kind !== 'request' || act.verbClass !== 'task' || !isAsked(act.clause, 'start')) {
    return false;
  }
  return listKeywords(act.complement).length === 0 && !hasPronounObject(act);
}

/** Returns true when the words describe a piece of work, or refer to one with a pronoun. */
export function isTask(act: SpeechAct, frame: Frame): boolean {
  if (!fitsFrame(act, frame) || happensInCall(act) || asksForStartDate(act)) return false;
  if (frame.isAmbiguous && !pointsToFuture(act, frame)) return false;
  const hasImpliedVerb = typeof frame.verb !== 'string';
  if (hasImpliedVerb && act.verbClass === 'transfer') return isHandover(act);
  return act.verbClass !== 'light' || isLightVerbTask(act, frame);
}

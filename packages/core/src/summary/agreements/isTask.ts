import type { Clause } from '../conversation/Conversation';
import { getSiblingClause, isContentWord, listContentWords } from '../conversation/segments';
import { isAsked } from '../conversation/topics';
import {
  BACK_REFERENCE,
  ELLIPTICAL_OBJECT,
  LISTENER_PRONOUN,
  SPEAKER_PRONOUN,
  THING_PRONOUN,
} from '../vocabulary/actionWords';
import { START_STATEMENT } from '../vocabulary/availability';
import type { Frame } from '../vocabulary/Frame';
import { COLLECTIVE_SUBJECT, DETERMINER } from '../vocabulary/grammar';
import { MEETING } from '../vocabulary/meetings';
import { DELIVERABLE, PARTY, WORKED_HOURS } from '../vocabulary/nouns';
import {
  BRINGING,
  CREATION,
  DELIVERY_CUE,
  FUTURE_CUE,
  HANDOVER_CUE,
  INDEFINITE_OBJECT,
  LOOKUP,
  SHORTLY,
  SPOKEN_DETAIL,
} from '../vocabulary/speechActs';
import { isSubjectDate } from './findDueDate';
import { type Action, hasPronounObject } from './parseAction';
import { listKeywords } from './references';
import type { SpeechAct } from './SpeechAct';

const DO_VERBS = ['do', 'doen'];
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
  return dates.some(({ kind }) => kind !== 'past');
}

/** Returns true when a present-tense clause is about work that is still to be done. */
function pointsToFuture(act: SpeechAct, frame: Frame): boolean {
  const { clause, verbClass } = act;
  if (hasFutureDate(clause)) return true;
  if (frame.verb === 'following') return verbClass !== 'light' && verbClass !== 'task';
  if (frame.verb !== 'inside') return DELIVERY_CUE.occursIn(clause);
  // A recruiter seldom describes their routine, and a candidate often does.
  if (clause.side === 'user' && act.kind === 'commitment') {
    return (
      FUTURE_CUE.occursIn(clause) ||
      CREATION.occursIn(clause) ||
      (clause.language === 'nl' && verbClass !== 'light' && isAboutWork(act))
    );
  }
  return (
    FUTURE_CUE.occursIn(clause) &&
    ((verbClass === 'transfer' && !BRINGING.occursIn(clause)) ||
      (isAboutWork(act) && !INDEFINITE_OBJECT.matchBefore(clause)))
  );
}

/** Returns true when the speaker looks something up, or asks for a detail, during the call. */
function happensInCall({ clause, verbClass, complement }: SpeechAct): boolean {
  if (clause.dates.length > 0 || verbClass === 'transfer' || PARTY.occursIn(complement))
    return false;
  if (SPOKEN_DETAIL.occursIn(clause)) return true;
  const neighbors = [-1, 0, 1].flatMap((offset) => getSiblingClause(clause, offset) ?? []);
  return (
    verbClass !== 'task' &&
    verbClass !== 'contact' &&
    neighbors.some((neighbor) => LOOKUP.occursIn(neighbor))
  );
}

/** A verb such as "do" or "get", or an unlisted one, is a task through its object or its deadline. */
function isLightVerbTask(act: SpeechAct, frame: Frame): boolean {
  const { clause, complement, kind } = act;
  const isPassive = kind === 'need' && frame.verb === 'inside';
  if (
    isPassive ||
    DELIVERABLE.occursIn(complement) ||
    WORKED_HOURS.occursIn(complement) ||
    ELLIPTICAL_OBJECT.occursIn(complement) ||
    hasPronounObject(act)
  )
    return true;
  if (COLLECTIVE_SUBJECT.occursIn(clause)) return false;
  const isWorkQuestion =
    clause.clockTimes.length > 0 ||
    clause.utterance.prompt.topics.length > 0 ||
    !DETERMINER.occursIn(complement);
  if (
    kind !== 'commitment' &&
    (kind !== 'request' ||
      !clause.isQuestion ||
      isWorkQuestion ||
      listKeywords(complement).length === 0)
  )
    return false;
  // Dutch drops the pronoun: "doe ik meteen".
  if (clause.contentWords.length === 0)
    return (
      DO_VERBS.includes(act.verb) && complement.tokens.every(({ value }) => value === undefined)
    );
  const hasDeadline =
    clause.dates.some((date) => date.dueDate && !isSubjectDate(clause, date)) ||
    (clause.side === 'user' && (SHORTLY.occursIn(clause) || CREATION.occursIn(clause)));
  return hasDeadline && !START_STATEMENT.occursIn(clause) && !MEETING.occursIn(clause);
}

/** "You'll get" and "I need" are tasks when their object is something to hand over. */
function isHandover(act: SpeechAct): boolean {
  const { clause, complement } = act;
  if (
    DELIVERABLE.findAll(complement).some(
      ({ end }) =>
        !isContentWord(complement, end) ||
        !clause.utterance.isPunctuated ||
        clause.dates.length > 0,
    )
  )
    return true;
  if (hasPronounObject(act) || (clause.dates.length > 0 && THING_PRONOUN.matchAt(clause, 0)))
    return listKeywords(complement).length === 0 || clause.dates.length > 0;
  return (
    HANDOVER_CUE.occursIn(clause) &&
    listKeywords(complement).length > 0 &&
    !MEETING.occursIn(clause)
  );
}

/** Returns true when the words describe a piece of work, or refer to one with a pronoun. */
export function isTask(act: SpeechAct, frame: Frame): boolean {
  if ((frame.isAmbiguous && !pointsToFuture(act, frame)) || happensInCall(act)) return false;
  if (frame.side && frame.side !== act.clause.side) return false;
  if (
    frame.verbClasses &&
    (!frame.verbClasses.includes(act.verbClass) || SPEAKER_PRONOUN.matchAt(act.complement, 0))
  )
    return false;
  if (typeof frame.verb !== 'string' && act.verbClass === 'transfer') return isHandover(act);
  // "When could you move over?" asks for a start date.
  if (
    act.kind === 'request' &&
    isAsked(act.clause, 'start') &&
    act.verbClass === 'task' &&
    listKeywords(act.complement).length === 0 &&
    !hasPronounObject(act)
  )
    return false;
  if (act.verbClass === 'light') return isLightVerbTask(act, frame);
  // "You have to scan the boxes" describes a job.
  const isInstruction =
    act.kind === 'request' && !act.clause.isQuestion && frame.verb === 'following';
  return !isInstruction || hasFutureDate(act.clause) || isAboutWork(act);
}

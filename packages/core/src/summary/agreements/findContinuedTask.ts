import type { DateMention } from '../../language';
import { getUtteranceDistance, sliceSegment } from '../conversation/segments';
import { getStance } from '../conversation/stance';
import { LISTENER_PRONOUN, PERSON_PRONOUN } from '../vocabulary/actionWords';
import { EMBEDDED_QUESTION_START } from '../vocabulary/grammar';
import { DELIVERABLE, GENERIC_DELIVERABLE } from '../vocabulary/nouns';
import { ADDITION } from '../vocabulary/speechActs';
import { type Agreement, getLastClause } from './Agreement';
import { hasPronounObject, takesInanimateObject } from './complements';
import type { Referent } from './findReferent';
import { countSharedKeywords, listKeywords } from './references';
import type { SpeechAct } from './SpeechAct';

/** A speech act with its due date and what it is about. */
export interface TaskMention {
  act: SpeechAct;
  date: DateMention | null;
  keywords: string[];
  referent: Referent | null;
}

/** "I'll do it" continues a task discussed at most this many utterances ago. */
const MAX_PRONOUN_DISTANCE = 3;

export function isPromised({ acts }: Agreement): boolean {
  return acts.some(({ kind }) => kind === 'commitment');
}

function getDistance(task: Agreement, { act }: TaskMention): number {
  return getUtteranceDistance(getLastClause(task), act.clause);
}

function isOtherDay(task: Agreement, { date }: TaskMention): boolean {
  return date !== null && task.date !== null && task.date.dueDate !== date.dueDate;
}

/** Returns true when two verbs can describe one piece of work: "send" and "e-mail". */
function isSameWork(task: Agreement, { act }: TaskMention): boolean {
  return task.acts.some(
    ({ verb, verbClass, kind }) =>
      verb === act.verb ||
      [verbClass, act.verbClass].includes('light') ||
      [kind, act.kind].includes('need') ||
      (verbClass === act.verbClass && verbClass !== 'task'),
  );
}

function namesOtherDeliverable(task: Agreement, { act }: TaskMention): boolean {
  const deliverables = DELIVERABLE.findAll(act.complement)
    .filter(({ start }) => !GENERIC_DELIVERABLE.matchAt(act.complement, start))
    .flatMap(({ start, end }) => listKeywords(sliceSegment(act.complement, start, end)));
  const isNamed = task.acts.some(
    (earlier) =>
      listKeywords(earlier.complement).length >
        GENERIC_DELIVERABLE.findAll(earlier.complement).length && !hasPronounObject(earlier),
  );
  return (
    isNamed &&
    deliverables.length > 0 &&
    countSharedKeywords(deliverables.slice(0, 1), task.keywords) === 0
  );
}

/** "Can you enrol me?" "Sure, I'll sign you up with the school tomorrow." */
function answersRequest(task: Agreement, mention: TaskMention): boolean {
  const { kind, clause } = mention.act;
  const isReply = task.clauses[0].side !== clause.side && getDistance(task, mention) <= 1;
  if (!isReply || isPromised(task) || (kind !== 'commitment' && kind !== 'offer')) return false;
  if (ADDITION.occursIn(clause) || namesOtherDeliverable(task, mention)) return false;
  return task.isAgreed || hasPronounObject(mention.act);
}

/** "Shall I delete your details?" "Yes." "Then I'll delete your account tomorrow." */
function confirmsOffer(task: Agreement, mention: TaskMention): boolean {
  const { kind, clause } = mention.act;
  const isOpenOffer = task.isAgreed && !task.date && task.acts.every((act) => act.kind === 'offer');
  const isNextPromise = kind === 'commitment' && getDistance(task, mention) === 2;
  if (!isOpenOffer || !isNextPromise || !mention.date || ADDITION.occursIn(clause)) return false;
  return takesInanimateObject(mention.act) && isSameWork(task, mention);
}

/** "I'll ask the client" and "I'll call you back" are one task, unless each has its own day. */
function reportsOutcome(task: Agreement, mention: TaskMention): boolean {
  const classes = [mention.act, ...task.acts].map(({ verbClass }) => verbClass);
  if (getDistance(task, mention) > MAX_PRONOUN_DISTANCE) return false;
  const isReport = mention.keywords.length === 0 && mention.act.verbClass === 'contact';
  const followsReport =
    task.keywords.length === 0 && task.acts.every(({ verbClass }) => verbClass === 'contact');
  if (!isReport && !followsReport) return false;
  if (isReport && followsReport) return true;
  const isInquiry = classes.every(
    (verbClass) => verbClass === 'contact' || verbClass === 'inquiry',
  );
  if (isInquiry && task.assignee === 'remote') return true;
  return (
    (isInquiry || getLastClause(task).sentence === mention.act.clause.sentence) &&
    !isOtherDay(task, mention)
  );
}

/** "I'll go through the vacancies | and mail you a selection on Thursday" is one task. */
function completesPreparation({ acts, date }: Agreement, { act }: TaskMention): boolean {
  const first = acts.at(-1);
  if (first?.clause !== act.clause) return false;
  // "I'll ring the garage | and tell them", "I'll phone her | and see if she is keen".
  const isPurpose = [PERSON_PRONOUN, EMBEDDED_QUESTION_START].some((cue) =>
    cue.matchAt(act.complement, 0),
  );
  if (!takesInanimateObject(act) && isPurpose) return true;
  return date === null && first.verbClass !== 'transfer' && first.verbClass !== 'contact';
}

/** A later "so I'll ask on Monday" repeats the inquiry with that verb and day. */
function recapsInquiry(task: Agreement, mention: TaskMention): boolean {
  const { act, date } = mention;
  if (act.verbClass !== 'inquiry' || !date || getDistance(task, mention) <= 1) return false;
  return date.dueDate === task.date?.dueDate && task.acts.some(({ verb }) => verb === act.verb);
}

function sharesSubject(task: Agreement, mention: TaskMention): boolean {
  const { keywords, date } = mention;
  const followsDirectly = getDistance(task, mention) <= 1 && !isOtherDay(task, mention);
  if (task.keywords.length === 0) return followsDirectly && isSameWork(task, mention);
  if (recapsInquiry(task, mention)) return true;
  const sharedCount = countSharedKeywords(keywords, task.keywords);
  if (sharedCount === 0 || namesOtherDeliverable(task, mention)) return false;
  if (followsDirectly) return true;
  const isSameSubject =
    sharedCount >= Math.min(keywords.length, task.keywords.length) ||
    countSharedKeywords(keywords.slice(0, 1), task.keywords) > 0;
  const isSameDay = date !== null && !isOtherDay(task, mention);
  // Two of subject, work and day have to agree.
  return [isSameSubject, isSameWork(task, mention), isSameDay].filter(Boolean).length >= 2;
}

/** Returns true when "it" means something that came up after the task was last discussed. */
function refersToNewerSubject(task: Agreement, { referent, act }: TaskMention): boolean {
  if (!referent || countSharedKeywords(listKeywords(referent.phrase), task.keywords) > 0) {
    return false;
  }
  if (referent.clause.index <= getLastClause(task).index) return false;
  const isOwnAside = referent.clause.utterance === act.clause.utterance && !isPromised(task);
  return referent.clause.utterance !== getLastClause(task).utterance && !isOwnAside;
}

/** "I'll introduce you" has a person as its object, so it continues only the same work. */
function hasListenerObject(act: SpeechAct): boolean {
  return (
    act.verbClass === 'task' && !hasPronounObject(act) && LISTENER_PRONOUN.occursIn(act.complement)
  );
}

function isPronounTarget(task: Agreement, mention: TaskMention): boolean {
  const { verbClass } = mention.act;
  const distance = getDistance(task, mention);
  const isCompatible = isSameWork(task, mention) && !isOtherDay(task, mention);
  if (verbClass === 'contact') return isCompatible && !task.acts.every(takesInanimateObject);
  if (hasListenerObject(mention.act)) {
    return task.acts.some(({ verb }) => verb === mention.act.verb);
  }
  if (distance > MAX_PRONOUN_DISTANCE) {
    return isCompatible && mention.date !== null && !refersToNewerSubject(task, mention);
  }
  const isOnlyMentioned = task.acts.every(({ kind }) => kind === 'mention');
  if (isOnlyMentioned && distance > 1 && !isSameWork(task, mention)) return false;
  const isRefused = !task.isAgreed && getStance(task.clauses[0].utterance.next) === 'refused';
  if (isRefused && distance > 1 && mention.date === null) return false;
  if (verbClass === 'inquiry') return !task.acts.every(takesInanimateObject) || distance === 0;
  return !refersToNewerSubject(task, mention);
}

/** Returns the task that a mention accepts, repeats or reschedules. `tasks` starts with the latest. */
export function findContinuedTask(tasks: Agreement[], mention: TaskMention): Agreement | undefined {
  const sameSubject = tasks.filter((task) =>
    mention.keywords.length > 0 ? sharesSubject(task, mention) : isPronounTarget(task, mention),
  );
  return (
    sameSubject.find((task) => isSameWork(task, mention)) ??
    sameSubject[0] ??
    tasks.find((task) =>
      [answersRequest, confirmsOffer, reportsOutcome, completesPreparation].some((isLinked) =>
        isLinked(task, mention),
      ),
    )
  );
}

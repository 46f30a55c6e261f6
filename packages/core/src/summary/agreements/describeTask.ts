import type { Conversation, Segment, Side } from '../conversation/Conversation';
import { sliceSegment } from '../conversation/segments';
import type { OpenQuestion } from '../questions/findOpenQuestions';
import { formatPhrase } from '../text/formatting';
import { isSensitive } from '../text/sensitiveData';
import { WORDING } from '../text/wording';
import {
  ELLIPTICAL_OBJECT,
  FINAL_PARTICLE,
  PERSON_PRONOUN,
  SUBJECT_LEAD_IN,
} from '../vocabulary/actionWords';
import { EMBEDDED_QUESTION_START } from '../vocabulary/grammar';
import { DELIVERABLE, PARTY } from '../vocabulary/nouns';
import { QUESTION_HANDOVER } from '../vocabulary/speechActs';
import { SENDING_VERBS } from '../vocabulary/verbIdioms';
import type { Agreement } from './Agreement';
import { describeAction } from './describeAction';
import { hasPronounObject, takesThing } from './parseAction';
import { findParty, listKeywords, listPrecedingClauses } from './references';
import type { DescriptionContext } from './resolvePronouns';
import { selectWords } from './selectWords';
import type { SpeechAct } from './SpeechAct';
import { trimComplement } from './trimComplement';

export interface CallContext {
  conversation: Conversation;
  names: Record<Side, string>;
  openQuestions: OpenQuestion[];
}

/** A promise to find out follows its question within this many utterances. */
const MAX_QUESTION_DISTANCE = 3;
/** In characters. A longer question would be cut off in a to-do. */
const MAX_QUOTED_LENGTH = 90;

function isSpecific({ verbClass, kind }: SpeechAct): boolean {
  return verbClass !== 'light' && kind !== 'need';
}

/** Returns the most informative way in which a task was put. */
function findMainAct(acts: SpeechAct[], today: string): SpeechAct | undefined {
  if (acts.length === 1) return acts[0];
  return (
    acts.find((act) => isSpecific(act) && listKeywords(trimComplement(act, today)).length > 0) ??
    acts.find(({ complement }) => DELIVERABLE.occursIn(complement) || PARTY.occursIn(complement)) ??
    acts.find(isSpecific) ??
    acts[0]
  );
}

/** Returns the main act of a task, and its second step if it has one. */
function selectActs(acts: SpeechAct[], today: string): SpeechAct[] {
  const main = findMainAct(acts, today);
  if (!main) return [];
  // "I need your form." "I'll fill it in." The promise says what is to be done with it.
  const namedWork = acts.find((act) => act.verbClass === 'task' && hasPronounObject(act));
  if (main.kind === 'need' && namedWork) {
    const { tokens, language } = namedWork.complement;
    const particles = tokens.filter(
      (_, index) => index === 1 && FINAL_PARTICLE.matchAt(namedWork.complement, index),
    );
    return [
      { ...namedWork, complement: { language, tokens: [...particles, ...main.complement.tokens] } },
    ];
  }
  const step = acts.find((act) => {
    if (act.verb === main.verb) return false;
    const classes = [act.verbClass, main.verbClass];
    return (
      act.clause === main.clause || (classes.includes('inquiry') && classes.includes('contact'))
    );
  });
  return acts.filter((act) => act === main || act === step);
}

function handsOverQuestion({ clause }: SpeechAct): boolean {
  return QUESTION_HANDOVER.occursIn(clause);
}

function promisesAnswer(act: SpeechAct): boolean {
  if (!takesThing(act) || handsOverQuestion(act)) return true;
  return hasPronounObject(act) && ['do', 'doen', 'doorgeven'].includes(act.verb);
}

/** Returns the open question that a task such as "I'll find out" is meant to answer. */
function findAnsweredQuestion(
  { acts, assignee }: Agreement,
  openQuestions: OpenQuestion[],
): OpenQuestion | undefined {
  const inquiry = acts.find(promisesAnswer);
  if (!inquiry || assignee !== 'user') return undefined;
  return openQuestions.findLast(({ clause }) => {
    const distance = inquiry.clause.utterance.index - clause.utterance.index;
    return distance >= 0 && distance <= MAX_QUESTION_DISTANCE;
  });
}

/** "I'll make a new one" does not say what it is about. */
function hasUnnamedObject(
  act: SpeechAct,
  { assignee }: Agreement,
  conversation: Conversation,
): boolean {
  if (hasPronounObject(act) || DELIVERABLE.occursIn(act.complement)) return false;
  const words = selectWords(act, conversation);
  if (!words) return false;
  if (ELLIPTICAL_OBJECT.occursIn(act.complement) || ELLIPTICAL_OBJECT.occursIn(words)) return true;
  return (
    assignee === 'remote' && act.verbClass === 'light' && listKeywords(act.complement).length > 0
  );
}

function getFallbackObject(act: SpeechAct, question: OpenQuestion | undefined): string | null {
  const wording = WORDING[act.clause.language];
  if (question) return wording.question;
  if (SENDING_VERBS.has(act.verb)) return wording.personalDocument;
  return act.verbClass === 'inquiry' ? wording.matter : null;
}

/** Returns who "them", "him" or "her" stands for in `acts`. */
function findTaskParty(
  { clauses: [clause] }: Agreement,
  acts: SpeechAct[],
  { clauses }: Conversation,
): Segment | null {
  const hasPronoun = acts.some(({ complement }) => PERSON_PRONOUN.occursIn(complement));
  return hasPronoun ? findParty(listPrecedingClauses(clauses, clause), clause) : null;
}

/** Returns a task as a verb phrase in lowercase. */
export function describeTask(
  task: Agreement,
  call: CallContext,
  style: DescriptionContext['style'],
): string {
  const { conversation, names } = call;
  const { today, language } = conversation;
  // The recruiter is the one to whom the digital colleague passes a question.
  if (conversation.isAiCall && task.acts.some(handsOverQuestion)) {
    return WORDING[language].answerQuestion(names.remote);
  }
  const acts = selectActs(task.acts, today);
  const question = findAnsweredQuestion(task, call.openQuestions);
  const party = findTaskParty(task, acts, conversation);
  const text = acts
    .map((act, index) => {
      const referent = index === 0 && !question ? task.referent : null;
      // "I never asked. I'll do that on Thursday."
      const verb =
        question && act.verbClass === 'light' && hasPronounObject(act)
          ? WORDING[language].ask
          : act.verb;
      const fallbackObject = index === 0 ? getFallbackObject(act, question) : null;
      return describeAction(
        { ...act, verb },
        { conversation, names, referent, party, fallbackObject, style },
      );
    })
    .join(` ${WORDING[language].and} `);
  const { referent } = task;
  return referent &&
    acts[0] &&
    hasUnnamedObject(acts[0], task, conversation) &&
    !isSensitive(referent)
    ? `${text} (${formatPhrase(referent)})`
    : text;
}

function isQuotable({ text, clause }: OpenQuestion): boolean {
  return text.length <= MAX_QUOTED_LENGTH && text !== WORDING[clause.language].personalQuestion;
}

/** Returns the question that a task answers, when the task's own words do not say what it is about. */
export function findUnnamedQuestion(task: Agreement, call: CallContext): OpenQuestion | undefined {
  const namesSubject = task.acts.some(({ complement, kind }) => {
    const leadIn =
      SUBJECT_LEAD_IN.findFirst(complement) ?? EMBEDDED_QUESTION_START.findFirst(complement);
    return (
      (kind === 'request' || leadIn) &&
      listKeywords(sliceSegment(complement, leadIn?.end ?? 0)).length > 0
    );
  });
  const question = namesSubject ? undefined : findAnsweredQuestion(task, call.openQuestions);
  return question && isQuotable(question) ? question : undefined;
}

import { sliceSegment } from '../conversation/segments';
import type { OpenQuestion } from '../questions/findOpenQuestions';
import { WORDING } from '../text/wording';
import { SUBJECT_LEAD_IN } from '../vocabulary/actionWords';
import { EMBEDDED_QUESTION_START } from '../vocabulary/grammar';
import { QUESTION_HANDOVER } from '../vocabulary/speechActs';
import type { Agreement } from './Agreement';
import { hasPronounObject, takesInanimateObject } from './complements';
import { listKeywords } from './references';
import type { SpeechAct } from './SpeechAct';

/** A promise to find out follows its question within this many utterances. */
const MAX_QUESTION_DISTANCE = 3;

export function handsOverQuestion({ clause }: SpeechAct): boolean {
  return QUESTION_HANDOVER.occursIn(clause);
}

function promisesAnswer(act: SpeechAct): boolean {
  if (!takesInanimateObject(act) || handsOverQuestion(act)) return true;
  return hasPronounObject(act) && ['do', 'doen', 'doorgeven'].includes(act.verb);
}

/** Returns the open question that a task such as "I'll find out" is meant to answer. */
export function findAnsweredQuestion(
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

/** Returns the question that a task answers, when the task's own words do not say what it is about. */
export function findUnnamedQuestion(
  task: Agreement,
  openQuestions: OpenQuestion[],
): OpenQuestion | undefined {
  const namesSubject = task.acts.some(({ complement, kind }) => {
    const leadIn =
      SUBJECT_LEAD_IN.findFirst(complement) ?? EMBEDDED_QUESTION_START.findFirst(complement);
    return (
      (kind === 'request' || leadIn) &&
      listKeywords(sliceSegment(complement, leadIn?.end ?? 0)).length > 0
    );
  });
  const question = namesSubject ? undefined : findAnsweredQuestion(task, openQuestions);
  const isPrivate = question?.text === WORDING[task.clauses[0].language].personalQuestion;
  return isPrivate ? undefined : question;
}

import { capitalize } from '../../language';
import type { Agreement } from '../agreements/Agreement';
import { describeAppointment } from '../agreements/describeAppointment';
import { type CallContext, describeTask } from '../agreements/describeTask';
import { findUnnamedQuestion } from '../agreements/findAnsweredQuestion';
import type { Side } from '../conversation/Conversation';
import { formatDate, joinList, truncateText } from './formatting';
import { WORDING } from './wording';

/** In the summary's text, the action items list the rest. */
const MAX_LISTED_TASK_COUNT = 2;
/** In characters, for a task and its question together. More would cut off the closing quote. */
const MAX_TASK_AND_QUESTION_LENGTH = 115;
/** In characters. A question truncated to fewer no longer shows its subject. */
const MIN_QUESTION_LENGTH = 20;

/** Joins `tasks`, which share one due date, and adds that date. */
function describeDatedTasks(tasks: Agreement[], call: CallContext): string {
  const { language, today } = call.conversation;
  const wording = WORDING[language];
  const text = joinList(
    tasks.map((task) => describeTask(task, call, 'sentence')),
    wording.and,
  );
  const dueDate = tasks[0]?.date?.dueDate;
  if (!dueDate) return text;
  return wording.addDate(
    text,
    `${dueDate === today ? wording.on : wording.by} ${formatDate(dueDate, language)}`,
  );
}

/** Writes one sentence for the tasks of one side: "Mila will send the CV by 9 January." */
export function writeTaskSentence(side: Side, tasks: Agreement[], call: CallContext): string {
  const wording = WORDING[call.conversation.language];
  const listedTasks = tasks.slice(0, MAX_LISTED_TASK_COUNT);
  const sharesDueDate = new Set(listedTasks.map(({ date }) => date?.dueDate)).size === 1;
  const groups = sharesDueDate ? [listedTasks] : listedTasks.map((task) => [task]);
  const phrases = groups.map((group) => describeDatedTasks(group, call));
  const sentence = capitalize(wording.willDo(call.names[side], joinList(phrases, wording.and)));
  const omittedCount = tasks.length - listedTasks.length;
  if (omittedCount > 0) return `${sentence} ${wording.more(omittedCount)}.`;
  const lastTask = tasks.at(-1);
  const question = lastTask && findUnnamedQuestion(lastTask, call.openQuestions);
  return question ? `${sentence} (“${question.text}”).` : `${sentence}.`;
}

/** Writes an agreement as a sentence that says who and when. */
export function writeAgreementSentence(agreement: Agreement, call: CallContext): string {
  const { assignee, date, time } = agreement;
  if (assignee !== 'both') return writeTaskSentence(assignee, [agreement], call);
  const { language } = call.conversation;
  const wording = WORDING[language];
  const when = [
    date?.dueDate
      ? `${date.dueDate === date.startDate ? wording.on : wording.by} ${formatDate(date.dueDate, language)}`
      : [],
    time ? `${wording.at} ${time}` : [],
  ];
  return `${wording.isPlanned(describeAppointment(agreement, call.conversation), when.flat().join(' '))}.`;
}

/** Writes an agreement as a to-do, without its assignee and its date. */
export function writeTodo(agreement: Agreement, call: CallContext): string {
  const { assignee, time } = agreement;
  if (assignee === 'both') {
    const title = capitalize(describeAppointment(agreement, call.conversation));
    return time ? `${title} ${WORDING[call.conversation.language].at} ${time}` : title;
  }
  const text = capitalize(describeTask(agreement, call, 'todo'));
  const question = findUnnamedQuestion(agreement, call.openQuestions);
  const remainingLength = MAX_TASK_AND_QUESTION_LENGTH - text.length;
  if (!question || remainingLength < MIN_QUESTION_LENGTH) return text;
  return `${text}: “${truncateText(question.text, remainingLength)}”`;
}

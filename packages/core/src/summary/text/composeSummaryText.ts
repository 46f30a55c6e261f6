import { type CandidateFacts, MAX_SUMMARY_TEXT_LENGTH } from '../../documents';
import type { Agreement } from '../agreements/Agreement';
import { describeAppointment } from '../agreements/describeAppointment';
import { type CallContext, describeTask } from '../agreements/describeTask';
import type { Side } from '../conversation/Conversation';
import { findJob, findOutcome, findStaffingRequest } from './findSubject';
import { capitalize, decapitalize, formatDate, joinList, truncateText } from './formatting';
import { WORDING } from './wording';

interface SummaryContent extends CallContext {
  isCandidate: boolean;
  facts: CandidateFacts;
  agreements: Agreement[];
}

const MAX_SENTENCE_COUNT = 4;
/** The action items list the rest. */
const MAX_LISTED_AGREEMENT_COUNT = 3;

function describeWishes({
  conversation,
  facts,
  names,
  isCandidate,
}: SummaryContent): string | null {
  const wording = WORDING[conversation.language];
  const staff = isCandidate ? null : findStaffingRequest(conversation);
  const predicates = [
    staff === null ? [] : wording.needsStaff(staff),
    facts.availability === null ? [] : wording.isAvailable(decapitalize(facts.availability)),
    facts.hoursPerWeek === null ? [] : wording.wantsHours(facts.hoursPerWeek),
    facts.travelTimeMin === null ? [] : wording.travels(facts.travelTimeMin),
  ].flat();
  return predicates.length > 0 ? `${names.remote} ${joinList(predicates, wording.and)}` : null;
}

function listAgreements(
  agreements: Agreement[],
  content: SummaryContent,
  describe: (agreement: Agreement) => string,
): string {
  const wording = WORDING[content.conversation.language];
  const list = joinList(agreements.slice(0, MAX_LISTED_AGREEMENT_COUNT).map(describe), wording.and);
  const omittedCount = agreements.length - MAX_LISTED_AGREEMENT_COUNT;
  return omittedCount > 0 ? `${list} ${wording.more(omittedCount)}` : list;
}

function describeTasks(side: Side, content: SummaryContent): string | null {
  const { language } = content.conversation;
  const tasks = content.agreements.filter(({ assignee }) => assignee === side);
  const list = listAgreements(tasks, content, (task) => {
    const text = describeTask(task, content, 'sentence');
    const dueDate = task.date?.dueDate;
    return dueDate ? WORDING[language].addDeadline(text, formatDate(dueDate, language)) : text;
  });
  return tasks.length > 0 ? WORDING[language].willDo(content.names[side], list) : null;
}

function describeAppointments(content: SummaryContent): string | null {
  const { conversation } = content;
  const wording = WORDING[conversation.language];
  const appointments = content.agreements.filter(({ assignee }) => assignee === 'both');
  const list = listAgreements(appointments, content, (appointment) => {
    const { date, time } = appointment;
    const when = [
      date?.dueDate ? `${wording.on} ${formatDate(date.dueDate, conversation.language)}` : [],
      time ? `${wording.at} ${time}` : [],
    ];
    return wording.isPlanned(describeAppointment(appointment, conversation), when.flat().join(' '));
  });
  return appointments.length > 0 ? list : null;
}

function describeOpenQuestions({ conversation, openQuestions }: SummaryContent): string | null {
  const [first, ...others] = openQuestions;
  if (!first) return null;
  const wording = WORDING[conversation.language];
  const text = `${wording.stillOpen} “${first.text}”`;
  return others.length > 0 ? `${text} ${wording.more(others.length)}` : text;
}

function isPresent(sentence: string | null): sentence is string {
  return sentence !== null;
}

function punctuateSentence(sentence: string): string {
  return capitalize(sentence.endsWith('?”') ? sentence : `${sentence}.`);
}

/** Returns null when the only thing to say is that the call took place. */
function describeSubject({ conversation, names, isCandidate }: SummaryContent): string | null {
  const wording = WORDING[conversation.language];
  const outcome = findOutcome(conversation);
  if (outcome) return wording[outcome](names.remote);
  const job = isCandidate ? findJob(conversation) : null;
  const { isAiCall } = conversation;
  return job !== null || isAiCall ? wording.spokeWith(names.remote, job, isAiCall) : null;
}

/** Writes two to four sentences: who and why, what they want, what is open and what was agreed. */
export function composeSummaryText(content: SummaryContent): string {
  const { conversation, names } = content;
  if (conversation.clauses.length === 0) return '';
  const wording = WORDING[conversation.language];
  const sentences = [
    describeSubject(content),
    describeWishes(content),
    describeOpenQuestions(content),
  ].filter(isPresent);
  const steps = [
    describeTasks('user', content),
    describeTasks('remote', content),
    describeAppointments(content),
  ].filter(isPresent);
  if (steps.length === 0) steps.push(wording.noFollowUp);
  const joinedStepCount = Math.max(1, sentences.length + steps.length - MAX_SENTENCE_COUNT + 1);
  sentences.push(steps.slice(0, joinedStepCount).join('; '), ...steps.slice(joinedStepCount));
  if (sentences.length === 1) sentences.unshift(wording.spokeWith(names.remote, null, false));
  return truncateText(sentences.map(punctuateSentence).join(' '), MAX_SUMMARY_TEXT_LENGTH);
}

import { type CandidateFacts, MAX_SUMMARY_TEXT_LENGTH } from '../../documents';
import type { Agreement } from '../agreements/Agreement';
import type { CallContext } from '../agreements/describeTask';
import { writeAgreementSentence, writeTaskSentence } from './describeAgreements';
import { findJob, findOutcome, findStaffingRequest } from './findSubject';
import { capitalize, decapitalize, joinList, truncateText } from './formatting';
import { WORDING } from './wording';

interface SummaryContent extends CallContext {
  isCandidate: boolean;
  facts: CandidateFacts;
  agreements: Agreement[];
}

const MIN_SENTENCE_COUNT = 2;
const MAX_SENTENCE_COUNT = 4;
/** An optional sentence is added only while the text stays within this length. */
const TARGET_WORD_COUNT = 45;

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

function describeNextSteps(content: SummaryContent): string[] {
  const { agreements } = content;
  const taskSentences = (['remote', 'user'] as const).flatMap((side) => {
    const tasks = agreements.filter(({ assignee }) => assignee === side);
    return tasks.length > 0 ? writeTaskSentence(side, tasks, content) : [];
  });
  const appointment = agreements.find(({ assignee }) => assignee === 'both');
  return appointment
    ? [writeAgreementSentence(appointment, content), ...taskSentences]
    : taskSentences;
}

function listOptionalSentences(
  { conversation, openQuestions, isCandidate }: SummaryContent,
  text: string,
): string[] {
  const wording = WORDING[conversation.language];
  const question = openQuestions.find((candidate) => !text.includes(candidate.text));
  const job = isCandidate ? findJob(conversation) : null;
  return [
    question ? wording.stillOpen(question.text) : [],
    job ? wording.wasAbout(job) : [],
  ].flat();
}

/** Writes two to four sentences. The first is the most informative, because lists show only that one. */
export function composeSummaryText(content: SummaryContent): string {
  const { conversation, names, agreements } = content;
  if (conversation.clauses.length === 0) return '';
  const wording = WORDING[conversation.language];
  const outcome = findOutcome(conversation);
  const statements = [
    outcome ? wording[outcome](names.remote) : [],
    describeWishes(content) ?? [],
  ].flat();
  const sentences = [
    ...statements.map((statement) => `${capitalize(statement)}.`),
    ...describeNextSteps(content),
  ];
  for (const sentence of listOptionalSentences(content, sentences.join(' '))) {
    const wordCount = [...sentences, sentence].join(' ').split(' ').length;
    if (sentences.length < MIN_SENTENCE_COUNT || wordCount <= TARGET_WORD_COUNT) {
      sentences.push(sentence);
    }
  }
  if (sentences.length === 0) sentences.push(wording.nothingNew(names.remote));
  if (sentences.length === 1) {
    sentences.push(agreements.length === 0 ? wording.noFollowUp : wording.nothingElse);
  }
  return truncateText(sentences.slice(0, MAX_SENTENCE_COUNT).join(' '), MAX_SUMMARY_TEXT_LENGTH);
}

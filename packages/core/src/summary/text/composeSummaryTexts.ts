import { type CandidateFacts, MAX_SUMMARY_TEXT_LENGTH, type Summary } from '../../documents';
import { capitalize } from '../../language';
import type { Agreement } from '../agreements/Agreement';
import type { CallContext } from '../agreements/describeTask';
import type { OpenQuestion } from '../questions/findOpenQuestions';
import { writeAgreementSentence, writeTaskSentence } from './describeAgreements';
import {
  findCallSubject,
  findJob,
  findOutcome,
  findStaffingRequest,
  isMisdialled,
} from './findSubject';
import { decapitalize, joinList, truncateText } from './formatting';
import { WORDING } from './wording';

interface SummaryContent extends CallContext {
  facts: CandidateFacts;
  agreements: Agreement[];
}

interface TextParts {
  required: string[];
  optional: string[];
  /** The first sentence when there is no other. */
  opening: string;
  /** The second sentence when there is no other. */
  closing: string;
}

const MIN_SENTENCE_COUNT = 2;
const MAX_SENTENCE_COUNT = 4;
/** An optional sentence is added only while the text stays within this length. */
const TARGET_WORD_COUNT = 45;

function formatSentence(statement: string): string {
  return `${capitalize(statement)}.`;
}

function describeFacts({ conversation, facts, names }: SummaryContent): string[] {
  const wording = WORDING[conversation.language];
  const predicates = [
    facts.availability === null ? [] : wording.isAvailable(decapitalize(facts.availability)),
    facts.hoursPerWeek === null ? [] : wording.wantsHours(facts.hoursPerWeek),
    facts.travelTimeMin === null ? [] : wording.travels(facts.travelTimeMin),
  ].flat();
  return predicates.length > 0
    ? [formatSentence(`${names.remote} ${joinList(predicates, wording.and)}`)]
    : [];
}

/** Says that the call went to voicemail or ended a search, and what staff a client asked for. */
function describeOutcome({ conversation, names, isCandidate }: SummaryContent): string[] {
  const wording = WORDING[conversation.language];
  const outcome = findOutcome(conversation);
  const staff = isCandidate ? null : findStaffingRequest(conversation);
  return [
    outcome ? wording[outcome](names.remote) : [],
    staff ? `${names.remote} ${wording.needsStaff(staff)}` : [],
  ]
    .flat()
    .map(formatSentence);
}

function describeNextSteps(content: SummaryContent): string[] {
  const { agreements } = content;
  // In the order of the call, so that a form is sent before it is filled in.
  const sides = new Set(
    agreements.flatMap(({ assignee }) => (assignee === 'both' ? [] : assignee)),
  );
  const taskSentences = [...sides].map((side) =>
    writeTaskSentence(
      side,
      agreements.filter(({ assignee }) => assignee === side),
      content,
    ),
  );
  const appointment = agreements.find(({ assignee }) => assignee === 'both');
  return appointment
    ? [writeAgreementSentence(appointment, content), ...taskSentences]
    : taskSentences;
}

function describeOpenQuestion({ text, clause }: OpenQuestion): string {
  const wording = WORDING[clause.language];
  return text === wording.personalQuestion ? wording.personalStillOpen : wording.stillOpen(text);
}

/** Returns what a call without facts, outcome or next steps was about, if its words show that. */
function describeSubject({ conversation }: SummaryContent): string[] {
  const wording = WORDING[conversation.language];
  if (isMisdialled(conversation)) return [wording.misdialled];
  const subject = findCallSubject(conversation);
  return subject ? [wording.wasAbout(subject)] : [];
}

function listOptionalSentences(content: SummaryContent, required: string[]): string[] {
  const { conversation, openQuestions, isCandidate } = content;
  const wording = WORDING[conversation.language];
  const question = openQuestions.find(
    ({ text }) => !required.some((sentence) => sentence.includes(text)),
  );
  const questionSentences = question ? [describeOpenQuestion(question)] : [];
  const job = isCandidate ? findJob(conversation) : null;
  if (job) return [...questionSentences, wording.wasAbout(wording.job(job))];
  return required.length > 0
    ? questionSentences
    : [...describeSubject(content), ...questionSentences];
}

/** Joins two to four sentences. The first is the most informative, because lists show only that one. */
function joinSentences({ required, optional, opening, closing }: TextParts): string {
  const sentences = [...required];
  for (const sentence of optional) {
    const wordCount = [...sentences, sentence].join(' ').split(' ').length;
    if (sentences.length < MIN_SENTENCE_COUNT || wordCount <= TARGET_WORD_COUNT) {
      sentences.push(sentence);
    }
  }
  if (sentences.length === 0) sentences.push(opening);
  if (sentences.length === 1) sentences.push(closing);
  return truncateText(sentences.slice(0, MAX_SENTENCE_COUNT).join(' '), MAX_SUMMARY_TEXT_LENGTH);
}

/** Both texts are empty only when nobody spoke. */
export function composeSummaryTexts(
  content: SummaryContent,
): Pick<Summary, 'text' | 'textWithoutFacts'> {
  const { conversation, names, agreements } = content;
  if (conversation.clauses.length === 0) return { text: '', textWithoutFacts: '' };
  const wording = WORDING[conversation.language];
  const nextSteps = describeNextSteps(content);
  const facts = describeFacts(content);
  const outcome = describeOutcome(content);
  const required = [...outcome, ...facts, ...nextSteps];
  const parts = {
    optional: listOptionalSentences(content, required),
    opening: wording[facts.length > 0 ? 'wishesDiscussed' : 'nothingNew'](names.remote),
    closing: agreements.length === 0 ? wording.noFollowUp : wording.nothingElse,
  };
  return {
    text: joinSentences({ ...parts, required }),
    textWithoutFacts: joinSentences({ ...parts, required: [...outcome, ...nextSteps] }),
  };
}

import { type CandidateFacts, type Summary, MAX_SUMMARY_TEXT_LENGTH } from '../../documents';
import { capitalize } from '../../language';
import type { Agreement } from '../agreements/Agreement';
import type { CallContext } from '../agreements/describeTask';
import type { OpenQuestion } from '../questions/findOpenQuestions';
import { writeAgreementSentence, writeTaskSentence } from './describeAgreements';
import { findJob, findOutcome, findStaffingRequest } from './findSubject';
import { decapitalize, joinList, truncateText } from './formatting';
import { WORDING } from './wording';

interface SummaryContent extends CallContext {
  isCandidate: boolean;
  facts: CandidateFacts;
  agreements: Agreement[];
}

interface TextParts {
  statements: string[];
  nextSteps: string[];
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

function describeFacts({ conversation, facts, names }: SummaryContent): string[] {
  const wording = WORDING[conversation.language];
  const predicates = [
    facts.availability === null ? [] : wording.isAvailable(decapitalize(facts.availability)),
    facts.hoursPerWeek === null ? [] : wording.wantsHours(facts.hoursPerWeek),
    facts.travelTimeMin === null ? [] : wording.travels(facts.travelTimeMin),
  ].flat();
  return predicates.length > 0 ? [`${names.remote} ${joinList(predicates, wording.and)}`] : [];
}

/** Says that the call went to voicemail or ended a search, and what staff a client asked for. */
function describeOutcome({ conversation, names, isCandidate }: SummaryContent): string[] {
  const wording = WORDING[conversation.language];
  const outcome = findOutcome(conversation);
  const staff = isCandidate ? null : findStaffingRequest(conversation);
  return [
    outcome ? wording[outcome](names.remote) : [],
    staff ? `${names.remote} ${wording.needsStaff(staff)}` : [],
  ].flat();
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

function listOptionalSentences(
  { conversation, openQuestions, isCandidate }: SummaryContent,
  nextSteps: string[],
): string[] {
  const wording = WORDING[conversation.language];
  const question = openQuestions.find(({ text }) => !nextSteps.some((step) => step.includes(text)));
  const job = isCandidate ? findJob(conversation) : null;
  return [question ? describeOpenQuestion(question) : [], job ? wording.wasAbout(job) : []].flat();
}

/** Joins two to four sentences. The first is the most informative, because lists show only that one. */
function joinSentences({ statements, nextSteps, optional, opening, closing }: TextParts): string {
  const sentences = [...statements.map((statement) => `${capitalize(statement)}.`), ...nextSteps];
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
  const parts = {
    statements: describeOutcome(content),
    nextSteps,
    optional: listOptionalSentences(content, nextSteps),
    opening: wording[facts.length > 0 ? 'wishesDiscussed' : 'nothingNew'](names.remote),
    closing: agreements.length === 0 ? wording.noFollowUp : wording.nothingElse,
  };
  return {
    text: joinSentences({ ...parts, statements: [...parts.statements, ...facts] }),
    textWithoutFacts: joinSentences(parts),
  };
}

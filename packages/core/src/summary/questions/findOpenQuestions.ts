import { parseSpeechActs } from '../agreements/parseSpeechActs';
import { countSharedKeywords } from '../agreements/references';
import type { Clause, Conversation, Utterance } from '../conversation/Conversation';
import { getSiblingClause, removeRanges, sliceSegment } from '../conversation/segments';
import { isCondition } from '../conversation/sentences';
import { isNegated } from '../conversation/stance';
import { capitalize, formatPhrase, truncateText } from '../text/formatting';
import { isSensitive } from '../text/sensitiveData';
import { WORDING } from '../text/wording';
import { DISCOURSE_MARKER } from '../vocabulary/grammar';
import {
  CONFIRMATION_QUESTION,
  DEFERRAL,
  DEPENDENCE,
  DIRECT_ANSWER,
  DISCOVERY,
  IGNORANCE,
  KNOWLEDGE,
  QUESTION_HINT,
  QUESTION_PADDING,
  QUESTION_PREAMBLE,
  SOCIAL_QUESTION,
  TERMS_OF_WORK,
} from '../vocabulary/questions';
import { AFFIRMATION, APPROVAL, DENIAL } from '../vocabulary/replies';

export interface OpenQuestion {
  text: string;
  clause: Clause;
}

const MAX_QUESTION_LENGTH = 200;
/** A reply deals with the question within this many clauses. */
const REPLY_CLAUSE_COUNT = 5;

function isSubstantive(clause: Clause): boolean {
  if (
    SOCIAL_QUESTION.occursIn(clause) ||
    (clause.sentence.tokens.length < 3 && !CONFIRMATION_QUESTION.occursIn(clause))
  )
    return false;
  const isRequest = parseSpeechActs(clause).some(
    ({ kind, verbClass }) => kind === 'request' && verbClass !== 'light',
  );
  const reply = clause.utterance.next;
  // A request that the user cannot decide on stays a question.
  return (
    !isRequest || (reply !== undefined && !opensWithAnswer(reply) && IGNORANCE.occursIn(reply))
  );
}

/** Returns the first clause of each question that is worth an answer. */
function listQuestions({ clauses }: Utterance): Clause[] {
  const questions = clauses.filter(
    (clause) =>
      clause === clause.sentence.clauses.find(({ isQuestion }) => isQuestion) &&
      isSubstantive(clause),
  );
  const withSubject = questions.filter(({ sentence }) =>
    sentence.clauses.some(({ contentWords }) => contentWords.length > 0),
  );
  return withSubject.length > 0 ? withSubject : questions;
}

/** Without punctuation, a question in the word order of a statement shows only in its reply. */
function listUnmarkedQuestions(utterance: Utterance, reply: Utterance): Clause[] {
  if (utterance.isPunctuated) return [];
  const showsIgnorance = reply.clauses
    .slice(0, REPLY_CLAUSE_COUNT)
    .some((clause) => IGNORANCE.occursIn(clause));
  return utterance.clauses
    .filter((clause) => showsIgnorance || QUESTION_HINT.occursIn(clause))
    .filter((clause) => clause.contentWords.length > 0 && isSubstantive(clause))
    .slice(-1);
}

/** Returns true when the reply opens with a yes, a no or a figure. */
function opensWithAnswer(reply: Utterance): boolean {
  const hasFigure = reply.clauses[0]?.tokens.some(({ value }) => value !== undefined && value > 1);
  return Boolean(hasFigure) || DIRECT_ANSWER.matchAt(reply, 0) !== null;
}

function postponesAnswer(clause: Clause): boolean {
  if (clause.isQuestion) return false;
  if (
    DEFERRAL.occursIn(clause) ||
    (isNegated(clause) && KNOWLEDGE.occursIn(clause)) ||
    DEPENDENCE.occursIn(clause)
  )
    return true;
  return parseSpeechActs(clause).some(
    ({ kind, verbClass }) => kind === 'commitment' && verbClass === 'inquiry',
  );
}

function isDeferred(reply: Utterance): boolean {
  const ignorance = IGNORANCE.findFirst(reply);
  if (
    !ignorance &&
    (opensWithAnswer(reply) || !reply.clauses.slice(0, REPLY_CLAUSE_COUNT).some(postponesAnswer))
  )
    return false;
  if (DISCOVERY.findFirst(reply, ignorance?.end)) return false;
  const followUp = reply.next?.next;
  return !followUp || !DISCOVERY.occursIn(followUp);
}

/** Returns true when the reply goes straight on to the next screening question. */
function isIgnored(question: Clause, reply: Utterance): boolean {
  const isFinal = question.sentence === question.utterance.clauses.at(-1)?.sentence;
  if (
    !isFinal ||
    !(question.sentence.tokens.at(-1)?.punctuation === '?' || TERMS_OF_WORK.occursIn(question))
  )
    return false;
  const statements = reply.clauses.filter(
    ({ isQuestion, dates }) => !isQuestion || dates.length > 0,
  );
  const isAnswered = statements.some(
    (clause) =>
      clause.contentWords.length > 0 ||
      clause.dates.length + clause.clockTimes.length > 0 ||
      clause.tokens.some(({ value }) => value !== undefined) ||
      DISCOURSE_MARKER.skipForward(clause, 0) < clause.tokens.length ||
      [AFFIRMATION, APPROVAL, DENIAL].some((answer) => answer.occursIn(clause)),
  );
  const isCounterQuestion =
    countSharedKeywords(
      question.contentWords,
      reply.clauses.flatMap(({ contentWords }) => contentWords),
    ) > 0;
  return (
    !isAnswered &&
    !isCounterQuestion &&
    question.contentWords.length > 0 &&
    reply.prompt.topics.length > 0 &&
    statements.length < reply.clauses.length
  );
}

function describeQuestion(clause: Clause): string {
  const { sentence, language } = clause;
  const rumor = CONFIRMATION_QUESTION.matchBefore(clause)
    ? getSiblingClause(clause, -1)
    : undefined;
  const prefix =
    rumor && !isSensitive(rumor)
      ? `${formatPhrase(sliceSegment(rumor, DISCOURSE_MARKER.skipForward(rumor, 0)))},`
      : '';
  const clauses = sentence.clauses.slice(sentence.clauses.indexOf(clause));
  if (isSensitive(clause)) return WORDING[language].personalQuestion;
  const parts = clauses
    .filter(
      (part) => (part === clause || part.isQuestion || isCondition(part)) && !isSensitive(part),
    )
    .map((part, index) => {
      const start =
        index > 0 ? 0 : QUESTION_PREAMBLE.skipForward(part, DISCOURSE_MARKER.skipForward(part, 0));
      const words = sliceSegment(part, start);
      const comma = part.tokens.at(-1)?.punctuation === ',' ? ',' : '';
      const text = formatPhrase(removeRanges(words, QUESTION_PADDING.findAll(words)));
      return text && text + comma;
    });
  return `${truncateText(capitalize([prefix, ...parts].filter(Boolean).join(' ').replace(/,$/, '')), MAX_QUESTION_LENGTH)}?`;
}

function listOpenQuestions(utterance: Utterance): Clause[] {
  const reply = utterance.next;
  if (utterance.side !== 'remote') return [];
  const questions = listQuestions(utterance);
  if (!reply) return questions.filter((question) => TERMS_OF_WORK.occursIn(question));
  if (questions.length === 0 && utterance.isPunctuated) return [];
  if (isDeferred(reply))
    return questions.length > 0 ? questions : listUnmarkedQuestions(utterance, reply);
  return questions.slice(-1).filter((question) => isIgnored(question, reply));
}

/** Returns the remote party's substantive questions that got no answer in the call. */
export function findOpenQuestions({ utterances }: Conversation): OpenQuestion[] {
  const questions = utterances
    .flatMap(listOpenQuestions)
    .map((clause) => ({ clause, text: describeQuestion(clause) }));
  return [...new Map(questions.map((question) => [question.text, question])).values()];
}

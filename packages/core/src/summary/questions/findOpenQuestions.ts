import { parseSpeechActs } from '../agreements/parseSpeechActs';
import { countSharedKeywords } from '../agreements/references';
import type { Clause, Conversation, Utterance } from '../conversation/Conversation';
import { isNegated } from '../conversation/stance';
import { isPastTense } from '../conversation/topics';
import { CONNECTIVE } from '../vocabulary/clauseBoundaries';
import { DISCOURSE_MARKER, QUESTION_WORD, REASON_START } from '../vocabulary/grammar';
import {
  CONFIRMATION_QUESTION,
  DEFERRAL,
  DEPENDENCE,
  DIRECT_ANSWER,
  DISCOVERY,
  IGNORANCE,
  KNOWLEDGE,
  QUESTION_HINT,
  QUESTION_PREAMBLE,
  SOCIAL_QUESTION,
  TERMS_OF_WORK,
} from '../vocabulary/questions';
import { AFFIRMATION, APPROVAL, DENIAL } from '../vocabulary/replies';
import { describeQuestion, isAlternative } from './describeQuestion';

export interface OpenQuestion {
  text: string;
  clause: Clause;
}

/** In tokens. A shorter question, such as "and the second?", says nothing out of its context. */
const MIN_QUESTION_LENGTH = 3;
/** A reply deals with the question within this many clauses. */
const REPLY_CLAUSE_COUNT = 5;

function isSubstantive(clause: Clause): boolean {
  const { sentence } = clause;
  const isFragment =
    sentence.tokens.length -
      QUESTION_PREAMBLE.skipForward(sentence, CONNECTIVE.skipForward(sentence, 0)) <
    MIN_QUESTION_LENGTH;
  if (SOCIAL_QUESTION.occursIn(clause) || (isFragment && !CONFIRMATION_QUESTION.occursIn(clause))) {
    return false;
  }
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
      !isAlternative(clause) &&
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
    .filter((clause) => (showsIgnorance && !isPastTense(clause)) || QUESTION_HINT.occursIn(clause))
    .filter((clause) => clause.contentWords.length > 0 && isSubstantive(clause))
    .filter((clause) => !REASON_START.matchAt(clause, 0))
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
  ) {
    return true;
  }
  return parseSpeechActs(clause).some(
    ({ kind, verbClass }) => kind === 'commitment' && verbClass === 'inquiry',
  );
}

function isDeferred(reply: Utterance): boolean {
  const ignorance = IGNORANCE.findFirst(reply);
  const isPostponed =
    !opensWithAnswer(reply) && reply.clauses.slice(0, REPLY_CLAUSE_COUNT).some(postponesAnswer);
  if (!ignorance && !isPostponed) return false;
  // "Oh, it says here" answers after all, and "I forget what it says" does not.
  const discovery = DISCOVERY.findFirst(reply, ignorance?.end);
  if (discovery && !QUESTION_WORD.matchBefore(reply, discovery.start)) return false;
  const followUp = reply.next?.next;
  return !followUp || !DISCOVERY.occursIn(followUp);
}

/** Returns false for a clause of nothing but "okay" or "thank you", and for a question back. */
function canBeAnswer(clause: Clause): boolean {
  if (clause.isQuestion) return clause.dates.length > 0;
  if (DISCOURSE_MARKER.skipForward(clause, 0) < clause.tokens.length) return true;
  return [AFFIRMATION, APPROVAL, DENIAL].some((answer) => answer.occursIn(clause));
}

function expectsAnswer(question: Clause): boolean {
  const { sentence, utterance, contentWords } = question;
  if (contentWords.length === 0 || sentence !== utterance.clauses.at(-1)?.sentence) return false;
  return sentence.tokens.at(-1)?.punctuation === '?' || TERMS_OF_WORK.occursIn(question);
}

/** Returns true when the reply goes straight on to the next screening question. */
function isIgnored(question: Clause, { clauses, prompt }: Utterance): boolean {
  if (!expectsAnswer(question) || clauses.some(canBeAnswer)) return false;
  const replyWords = clauses.flatMap(({ contentWords }) => contentWords);
  const isCounterQuestion = countSharedKeywords(question.contentWords, replyWords) > 0;
  return (
    !isCounterQuestion && prompt.topics.length > 0 && clauses.some(({ isQuestion }) => isQuestion)
  );
}

function listOpenQuestions(utterance: Utterance): Clause[] {
  const reply = utterance.next;
  if (utterance.side !== 'remote') return [];
  const questions = listQuestions(utterance);
  if (!reply) return questions.filter((question) => TERMS_OF_WORK.occursIn(question));
  if (questions.length === 0 && utterance.isPunctuated) return [];
  if (isDeferred(reply)) {
    return questions.length > 0 ? questions : listUnmarkedQuestions(utterance, reply);
  }
  return questions.slice(-1).filter((question) => isIgnored(question, reply));
}

/** Returns the remote party's substantive questions that got no answer in the call. */
export function findOpenQuestions(conversation: Conversation): OpenQuestion[] {
  const questions = conversation.utterances
    .flatMap(listOpenQuestions)
    .map((clause) => ({ clause, text: describeQuestion(conversation, clause) }));
  return [...new Map(questions.map((question) => [question.text, question])).values()];
}

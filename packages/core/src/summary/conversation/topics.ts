import { CONCLUSION } from '../vocabulary/availability';
import { CONNECTIVE } from '../vocabulary/clauseBoundaries';
import { SUBJECT_PRONOUN } from '../vocabulary/grammar';
import { MEETING, UNRELATED_MEETING } from '../vocabulary/meetings';
import { CURRENT_SITUATION, PAST_TENSE, POLITE_PAST, WISH } from '../vocabulary/modality';
import { DELIVERABLE } from '../vocabulary/nouns';
import { DENIAL } from '../vocabulary/replies';
import {
  FOLLOW_UP_QUESTION,
  HOURS_TOPIC,
  OTHER_TOPIC,
  OTHER_WHEN_QUESTION,
  SCHEDULE_TOPIC,
  START_TOPIC,
  TRAVEL_TOPIC,
  WHEN_QUESTION,
  WORKING,
} from '../vocabulary/topics';
import { BASE_FORMS, VERB_CLASSES } from '../vocabulary/verbs';
import { Vocabulary } from '../vocabulary/Vocabulary';
import type { Clause, Prompt, Segment, Topic, Utterance } from './Conversation';
import { precedesOtherQuestion } from './stance';

const TOPIC_VOCABULARIES: Record<Topic, Vocabulary> = {
  hours: HOURS_TOPIC,
  travel: TRAVEL_TOPIC,
  start: START_TOPIC,
  schedule: SCHEDULE_TOPIC,
};

export function isAsked({ utterance }: Clause, topic: Topic): boolean {
  return utterance.prompt.topics.includes(topic);
}

export function isPastTense(segment: Segment): boolean {
  return PAST_TENSE.occursIn(segment) && !POLITE_PAST.occursIn(segment);
}

export function describesCurrentJob(segment: Segment): boolean {
  return CURRENT_SITUATION.occursIn(segment) || isPastTense(segment);
}

function listTopics(clauses: Segment[]): Topic[] {
  const topics = Object.keys(TOPIC_VOCABULARIES) as Topic[];
  // "When are you available for an interview?" does not ask when the candidate can work.
  const workClauses = clauses.filter(
    (clause) => !isMeetingQuestion(clause) && !OTHER_TOPIC.occursIn(clause),
  );
  return topics.filter((topic) =>
    workClauses.some((clause) => TOPIC_VOCABULARIES[topic].occursIn(clause)),
  );
}

function isMeetingQuestion(segment: Segment): boolean {
  return MEETING.occursIn(segment) && !UNRELATED_MEETING.occursIn(segment);
}

/** A "when can you" asks for the start, unless it is about handing something in. */
function asksForStart(question: Segment): boolean {
  if (
    !WHEN_QUESTION.occursIn(question) ||
    isPastTense(question) ||
    OTHER_TOPIC.occursIn(question)
  ) {
    return false;
  }
  const hasTaskVerb = question.tokens.some(({ word }) => {
    const verbClass = VERB_CLASSES[question.language].get(
      BASE_FORMS[question.language].get(word) ?? '',
    );
    return verbClass === 'transfer' || verbClass === 'contact';
  });
  return !hasTaskVerb && !DELIVERABLE.occursIn(question) && !OTHER_WHEN_QUESTION.occursIn(question);
}

function listAskedTopics(asked: Clause[], question: Segment, utterance: Utterance): Topic[] {
  const topics = listTopics(
    asked.filter(
      (clause) => clause.isQuestion || !(isPastTense(clause) && SUBJECT_PRONOUN.occursIn(clause)),
    ),
  );
  // After "let's meet", "when are you free?" and "which day?" ask for a time to meet.
  const isPlanningMeeting = [utterance.previous, utterance]
    .flatMap((recent) => recent?.clauses ?? [])
    .some((clause) => isMeetingQuestion(clause) && !isPastTense(clause));
  if (isPlanningMeeting && !WORKING.occursIn(question)) {
    return topics.filter((topic) => topic === 'hours' || topic === 'travel');
  }
  return !topics.includes('start') && asksForStart(question) ? [...topics, 'start'] : topics;
}

/** Returns the prompt that the user's utterance poses, or that the remote party's answers. */
export function readPrompt(utterance: Utterance): Prompt {
  const previous = (utterance.previous ?? utterance).prompt;
  if (utterance.side === 'remote') return previous;
  const { clauses, language } = utterance;
  const finalSentence = clauses.at(-1)?.sentence;
  const asked = clauses.filter((clause) => clause.isQuestion || clause.sentence === finalSentence);
  const question = { language, tokens: asked.flatMap((clause) => clause.tokens) };
  const isWish = WISH.occursIn(question);
  const isStatement =
    question.tokens.at(-1)?.punctuation === '.' && !asked.some(({ isQuestion }) => isQuestion);
  const isAboutCurrentJob = !isWish && !isStatement && describesCurrentJob(question);
  const topics = listAskedTopics(asked, question, utterance);
  const isFollowUp = FOLLOW_UP_QUESTION.occursIn(question);
  const isElliptical = asked.every((clause) => clause.contentWords.length === 0);
  if (topics.length > 0 || !(isFollowUp || isElliptical)) {
    return { topics, isAboutCurrentJob, question };
  }

  const statedTopics = listTopics(clauses);
  const changesSubject =
    clauses.some((clause) => clause.contentWords.length > 1 || MEETING.occursIn(clause)) &&
    !FOLLOW_UP_QUESTION.occursIn(utterance);
  if (statedTopics.length > 0 || changesSubject) {
    return { topics: statedTopics, isAboutCurrentJob, question };
  }
  const isAnswered = utterance.previous?.tokens.some(({ value }) => value !== undefined);
  const raisedTopics = listTopics(utterance.previous?.clauses ?? []).filter(
    (topic) => topic !== 'schedule',
  );
  return {
    topics: previous.topics.length > 0 ? previous.topics : raisedTopics,
    isAboutCurrentJob:
      isAboutCurrentJob || (previous.isAboutCurrentJob && !isWish && !isFollowUp && !isAnswered),
    question,
  };
}

/** Returns true when the user opens with a bare value that repeats the answer to their last question. */
export function isReadBack(clause: Clause, topic: Topic): boolean {
  const { utterance, side, contentWords, isQuestion } = clause;
  const answer = utterance.previous;
  if (
    side !== 'user' ||
    isQuestion ||
    contentWords.length > 0 ||
    !answer?.prompt.topics.includes(topic)
  ) {
    return false;
  }
  if (CONNECTIVE.matchAt(clause, 0) && !CONCLUSION.matchAt(clause, 0)) return false;
  if (
    answer.prompt.isAboutCurrentJob ||
    answer.clauses.at(-1)?.isQuestion ||
    SUBJECT_PRONOUN.occursIn(clause)
  ) {
    return false;
  }
  return (
    utterance.clauses.slice(0, 2).includes(clause) &&
    (!utterance.next || !DENIAL.matchAt(utterance.next, 0) || precedesOtherQuestion(clause))
  );
}

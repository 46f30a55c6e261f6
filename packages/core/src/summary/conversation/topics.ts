import { CONCLUSION, OTHER_START, START_STATEMENT } from '../vocabulary/availability';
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
import { concatSegments } from './segments';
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

export function isStartStatement(segment: Segment): boolean {
  return (
    START_STATEMENT.occursIn(segment) && !OTHER_START.occursIn(segment) && !isPastTense(segment)
  );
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
  const asksForFutureTime = WHEN_QUESTION.occursIn(question) && !isPastTense(question);
  if (!asksForFutureTime || OTHER_TOPIC.occursIn(question)) return false;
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

function changesSubject(utterance: Utterance): boolean {
  if (FOLLOW_UP_QUESTION.occursIn(utterance)) return false;
  return utterance.clauses.some(
    (clause) => clause.contentWords.length > 1 || MEETING.occursIn(clause),
  );
}

/** A question about the current job stands until it has its number, or the user asks for a wish. */
function staysOnCurrentJob({ previous }: Utterance, question: Segment): boolean {
  if (!previous?.prompt.isAboutCurrentJob) return false;
  if (WISH.occursIn(question) || FOLLOW_UP_QUESTION.occursIn(question)) return false;
  return previous.tokens.every(({ value }) => value === undefined);
}

/** Gives "and how many?" or "does that suit you?" the topics of what was said before it. */
function inheritTopics(utterance: Utterance, prompt: Prompt): Prompt {
  const { clauses, previous } = utterance;
  const statedTopics = listTopics(clauses);
  if (!previous || statedTopics.length > 0 || changesSubject(utterance)) {
    return { ...prompt, topics: statedTopics };
  }
  const raisedTopics = listTopics(previous.clauses).filter((topic) => topic !== 'schedule');
  return {
    question: prompt.question,
    topics: previous.prompt.topics.length > 0 ? previous.prompt.topics : raisedTopics,
    isAboutCurrentJob: prompt.isAboutCurrentJob || staysOnCurrentJob(utterance, prompt.question),
  };
}

/** Returns the prompt that the user's utterance poses, or that the remote party's answers. */
export function readPrompt(utterance: Utterance): Prompt {
  const { clauses, language, side, previous } = utterance;
  if (side === 'remote') return (previous ?? utterance).prompt;
  const finalSentence = clauses.at(-1)?.sentence;
  const asked = clauses.filter((clause) => clause.isQuestion || clause.sentence === finalSentence);
  const question = concatSegments({ tokens: [], language }, ...asked);
  const isStatement =
    question.tokens.at(-1)?.punctuation === '.' && !asked.some(({ isQuestion }) => isQuestion);
  const prompt = {
    question,
    topics: listAskedTopics(asked, question, utterance),
    isAboutCurrentJob: !isStatement && !WISH.occursIn(question) && describesCurrentJob(question),
  };
  const isFollowUp =
    FOLLOW_UP_QUESTION.occursIn(question) ||
    asked.every(({ contentWords }) => contentWords.length === 0);
  return prompt.topics.length === 0 && isFollowUp ? inheritTopics(utterance, prompt) : prompt;
}

/** Returns true when the user opens with a bare value that repeats the answer to their last question. */
export function isReadBack(clause: Clause, topic: Topic): boolean {
  const { utterance, side, contentWords, isQuestion } = clause;
  const answer = utterance.previous;
  const isBareUserStatement = side === 'user' && !isQuestion && contentWords.length === 0;
  if (!isBareUserStatement || !answer?.prompt.topics.includes(topic)) return false;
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

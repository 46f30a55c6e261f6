import { MEETING } from '../vocabulary/meetings';
import { CURRENT_SITUATION, PAST_TENSE, POLITE_PAST, WISH } from '../vocabulary/modality';
import {
  FOLLOW_UP_QUESTION,
  HOURS_TOPIC,
  OTHER_TOPIC,
  SCHEDULE_TOPIC,
  START_TOPIC,
  TRAVEL_TOPIC,
} from '../vocabulary/topics';
import { Vocabulary } from '../vocabulary/Vocabulary';
import type { Prompt, Segment, Topic, Utterance } from './Conversation';

const TOPIC_VOCABULARIES: Record<Topic, Vocabulary> = {
  hours: HOURS_TOPIC,
  travel: TRAVEL_TOPIC,
  start: START_TOPIC,
  schedule: SCHEDULE_TOPIC,
};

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
    (clause) => !MEETING.occursIn(clause) && !OTHER_TOPIC.occursIn(clause),
  );
  return topics.filter((topic) =>
    workClauses.some((clause) => TOPIC_VOCABULARIES[topic].occursIn(clause)),
  );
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
  const isAboutCurrentJob = !isWish && describesCurrentJob(question);
  const topics = listTopics(asked);
  const isFollowUp =
    asked.every((clause) => clause.contentWords.length === 0) ||
    FOLLOW_UP_QUESTION.occursIn(question);
  if (topics.length > 0 || !isFollowUp) return { topics, isAboutCurrentJob, question };

  const statedTopics = listTopics(clauses);
  const changesSubject =
    clauses.some((clause) => clause.contentWords.length > 1 || MEETING.occursIn(clause)) &&
    !FOLLOW_UP_QUESTION.occursIn(utterance);
  if (statedTopics.length > 0 || changesSubject) {
    return { topics: statedTopics, isAboutCurrentJob, question };
  }
  const raisedTopics = listTopics(utterance.previous?.clauses ?? []).filter(
    (topic) => topic !== 'schedule',
  );
  return {
    topics: previous.topics.length > 0 ? previous.topics : raisedTopics,
    isAboutCurrentJob:
      isAboutCurrentJob ||
      (previous.isAboutCurrentJob && !isWish && !FOLLOW_UP_QUESTION.occursIn(question)),
    question,
  };
}

import type { Clause, Conversation, Side } from '../../conversation/Conversation';
import type { Option } from '../model/scoring';
import { type Features, getWord, listWords } from './Features';
import { listCuesAndWords } from './segmentCues';

/** The subject shows within this many clauses, which take about ten minutes. */
const MAX_CLAUSE_COUNT = 300;
/** A longer call is read in parts, so that its small talk does not outweigh one part about work. */
const MAX_UNDIVIDED_CLAUSE_COUNT = 24;
const MAX_PART_CLAUSE_COUNT = 12;
const MAX_BRIEF_UTTERANCE_COUNT = 4;
/** A recruiter's call is about work until its words show otherwise. */
const BASE_SCORE = 4;
/** Many content words, none of which is known from calls about work, suggest another subject. */
const CONTENT_WORD_COUNTS = [1, 2, 3, 5, 8, 12, 20, 30];

function listWordPairs(clause: Clause): string[] {
  return listWords(clause).map((word, index) => `${word} ${getWord(clause.tokens[index + 1])}`);
}

function listPhrases(clauses: Clause[], side: Side): string[] {
  const ownClauses = clauses.filter((clause) => clause.side === side);
  return [
    ...new Set([...ownClauses.flatMap(listCuesAndWords), ...ownClauses.flatMap(listWordPairs)]),
  ];
}

function listPartFeatures(clauses: Clause[]): Features {
  const contentWords = clauses.flatMap((clause) =>
    clause.contentWords.map((word) => `${clause.language}:${word}`),
  );
  return {
    contentWords: [...new Set(contentWords)],
    contentWordCount: CONTENT_WORD_COUNTS.filter((count) => contentWords.length >= count).map(
      (count) => `at least ${count}`,
    ),
    userPhrases: listPhrases(clauses, 'user'),
    remotePhrases: listPhrases(clauses, 'remote'),
  };
}

export function isBriefCall({ utterances }: Conversation): boolean {
  return utterances.length <= MAX_BRIEF_UTTERANCE_COUNT;
}

/** Returns the parts of a call, each of which can show that it is about the candidate's work. */
export function createSubjectOptions(
  conversation: Conversation,
  isSavedCandidate: boolean,
): Option[] {
  const clauses = conversation.clauses.slice(0, MAX_CLAUSE_COUNT);
  const partCount =
    clauses.length > MAX_UNDIVIDED_CLAUSE_COUNT
      ? Math.ceil(clauses.length / MAX_PART_CLAUSE_COUNT)
      : 1;
  const partLength = Math.ceil(clauses.length / partCount);
  return Array.from({ length: partCount }, (_, index) => ({
    baseScore: BASE_SCORE,
    // In a brief call, one word about another subject weighs more than in a long one.
    tables: isBriefCall(conversation) ? ['subject', 'briefSubject'] : ['subject'],
    features: {
      contact: [isSavedCandidate ? 'candidate' : 'unknown'],
      ...listPartFeatures(clauses.slice(index * partLength, (index + 1) * partLength)),
    },
  }));
}

import type { Clause, Conversation, Segment } from '../conversation/Conversation';
import { getUtteranceDistance } from '../conversation/segments';
import {
  CARE_WORK,
  CLIENT_LEAD_IN,
  CONFIDENCE_CUE,
  DISCLOSURE_LEAD_IN,
  PERSONAL_PRONOUN,
} from '../vocabulary/privateMatters';
import { CARE_WORKPLACE } from '../vocabulary/sensitiveTerms';
import { isSensitive, listSensitiveIndexes } from './sensitiveData';
import { listUnsafeIndexes } from './unsafeWords';
import { hasWorkWord } from './workWords';

/** Where the words that are copied to a summary were said. */
export interface Source {
  conversation: Conversation;
  clause: Clause;
}

/** A private matter stays the subject for at most this many clauses and utterances. */
const MAX_CLAUSE_DISTANCE = 6;
const MAX_UTTERANCE_DISTANCE = 1;
/** The kind of work is named at most this many clauses before a workplace. */
const MAX_CARE_WORK_DISTANCE = 60;

function isAboutCareWork({ conversation, clause: { index } }: Source): boolean {
  return conversation.clauses
    .slice(Math.max(0, index - MAX_CARE_WORK_DISTANCE), index + 1)
    .some((clause) => CARE_WORK.occursIn(clause));
}

/** A hospital that the user contacts is a client, and so is one in a call about care work. */
function isWorkplace(words: Segment, index: number, source: Source): boolean {
  if (!CARE_WORKPLACE.matchAt(words, index)) return false;
  const isContacted = source.clause.side === 'user' && CLIENT_LEAD_IN.matchBefore(words, index);
  return Boolean(isContacted) || isAboutCareWork(source);
}

/** Returns the index of the first sensitive term in `words`. */
export function findSensitiveTerm(words: Segment, source: Source): number | undefined {
  return listSensitiveIndexes(words).find((index) => !isWorkplace(words, index, source));
}

function isRemoteStatement({ side, isQuestion }: Clause): boolean {
  return side === 'remote' && !isQuestion;
}

/** Returns true for "they put me on Humira": an unsafe word in a statement about a person. */
function isDisclosure(clause: Clause): boolean {
  if (!isRemoteStatement(clause)) return false;
  return listUnsafeIndexes(clause).some((index) => DISCLOSURE_LEAD_IN.matchBefore(clause, index));
}

function listNearbyClauses({ conversation, clause }: Source): Clause[] {
  return conversation.clauses
    .slice(Math.max(0, clause.index - MAX_CLAUSE_DISTANCE), clause.index + MAX_CLAUSE_DISTANCE + 1)
    .filter((other) => Math.abs(getUtteranceDistance(other, clause)) <= MAX_UTTERANCE_DISTANCE);
}

/** Returns true when `word` repeats a nearby remark of the remote party about a person. */
export function repeatsPersonalRemark(word: string, source: Source): boolean {
  return listNearbyClauses(source)
    .filter((clause) => clause.utterance !== source.clause.utterance && isRemoteStatement(clause))
    .some((clause) => clause.contentWords.includes(word) && PERSONAL_PRONOUN.occursIn(clause));
}

/** Returns true when a clause around `source`, itself included, is about a private matter. */
export function isNearPrivateRemark(source: Source): boolean {
  return listNearbyClauses(source).some(
    (other) =>
      findSensitiveTerm(other, source) !== undefined ||
      CONFIDENCE_CUE.occursIn(other) ||
      isDisclosure(other),
  );
}

/** Returns true when `noun` is sensitive, or is unsafe and names nothing of work. */
export function isPrivateNoun(noun: Segment): boolean {
  return isSensitive(noun) || (listUnsafeIndexes(noun).length > 0 && !hasWorkWord(noun));
}

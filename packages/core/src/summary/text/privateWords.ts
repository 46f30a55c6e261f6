import type { Clause, Conversation, Segment } from '../conversation/Conversation';
import { getUtteranceDistance, isContentWord, sliceSegment } from '../conversation/segments';
import { JOB_TITLE, JOB_WORD } from '../vocabulary/jobs';
import { MEETING_NAME } from '../vocabulary/meetings';
import { CARRIER, DELIVERABLE, PARTY, PERSON } from '../vocabulary/nouns';
import { CARE_WORK, CLIENT_LEAD_IN, CONFIDENCE_CUE } from '../vocabulary/privateMatters';
import { TERMS_OF_WORK } from '../vocabulary/questions';
import { CARE_WORKPLACE } from '../vocabulary/sensitiveTerms';
import { BASE_FORMS } from '../vocabulary/verbs';
import { WORK_TERM } from '../vocabulary/workTerms';
import { listSensitiveIndexes } from './sensitiveData';

/** Where the words that are copied to a summary were said. */
export interface Source {
  conversation: Conversation;
  clause: Clause;
}

const WORK_VOCABULARIES = [
  WORK_TERM,
  DELIVERABLE,
  CARRIER,
  PARTY,
  PERSON,
  TERMS_OF_WORK,
  JOB_TITLE,
  JOB_WORD,
  MEETING_NAME,
];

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

/** Returns true when a clause around `source`, itself included, is about a private matter. */
export function isNearPrivateRemark(source: Source): boolean {
  const { conversation, clause } = source;
  return conversation.clauses
    .slice(Math.max(0, clause.index - MAX_CLAUSE_DISTANCE), clause.index + MAX_CLAUSE_DISTANCE + 1)
    .filter((other) => Math.abs(getUtteranceDistance(other, clause)) <= MAX_UTTERANCE_DISTANCE)
    .some(
      (other) => findSensitiveTerm(other, source) !== undefined || CONFIDENCE_CUE.occursIn(other),
    );
}

function isWorkPhrase(phrase: Segment): boolean {
  const firstWord = phrase.tokens[0]?.word ?? '';
  // A date that the summarizer spelled out has an empty `word`.
  if (firstWord === '' || BASE_FORMS[phrase.language].has(firstWord)) return true;
  return WORK_VOCABULARIES.some((vocabulary) => vocabulary.occursIn(phrase));
}

/**
 * Returns the start index of each run of content words without a known word of work: "sciatica",
 * and not "forklift certificate". No list of sensitive terms is complete, so such a phrase is left
 * out wherever its position or its context suggests a private matter.
 */
export function listUnknownPhrases(words: Segment): number[] {
  const starts: number[] = [];
  let start = 0;
  while (start < words.tokens.length) {
    let end = start;
    while (isContentWord(words, end)) end += 1;
    if (end > start && !isWorkPhrase(sliceSegment(words, start, end))) starts.push(start);
    start = end + 1;
  }
  return starts;
}

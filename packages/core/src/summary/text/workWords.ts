import type { Segment } from '../conversation/Conversation';
import { isContentWord, sliceSegment } from '../conversation/segments';
import { JOB_TITLE, JOB_WORD } from '../vocabulary/jobs';
import { MEETING_NAME } from '../vocabulary/meetings';
import { CARRIER, DELIVERABLE, PARTY, PERSON } from '../vocabulary/nouns';
import { TERMS_OF_WORK } from '../vocabulary/questions';
import { BASE_FORMS } from '../vocabulary/verbs';
import { WORK_TERM } from '../vocabulary/workTerms';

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

export function hasWorkWord(words: Segment): boolean {
  return WORK_VOCABULARIES.some((vocabulary) => vocabulary.occursIn(words));
}

function isWorkPhrase(phrase: Segment): boolean {
  const firstWord = phrase.tokens[0]?.word ?? '';
  // A date that the summarizer spelled out has an empty `word`.
  return firstWord === '' || BASE_FORMS[phrase.language].has(firstWord) || hasWorkWord(phrase);
}

/**
 * Returns the start index of each run of content words without a known word of work: "sleeping",
 * and not "forklift certificate".
 */
export function listNonWorkPhrases(words: Segment): number[] {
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

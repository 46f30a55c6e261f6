import { CONJUNCTION } from '../vocabulary/clauseBoundaries';
import { UNMARKED_QUESTION, VERB_SUBJECT } from '../vocabulary/clauseCores';
import {
  DISCOURSE_MARKER,
  FALSE_QUESTION_START,
  QUESTION_START,
  QUESTION_WORD,
} from '../vocabulary/grammar';
import { CONDITION_START } from '../vocabulary/modality';
import type { Segment } from './Conversation';

/** Bounds the work per sentence, which keeps the summarizer linear on any input. */
const MAX_CLAUSES_PER_SENTENCE = 10;

function getFinalPunctuation(segment: Segment | undefined): string {
  return segment?.tokens.at(-1)?.punctuation ?? '';
}

export function isCondition(clause: Segment): boolean {
  return CONDITION_START.matchAt(clause, DISCOURSE_MARKER.skipForward(clause, 0)) !== null;
}

/** Returns true when `clause` is the consequence of the condition before it. */
function isConsequence(previous: Segment, clause: Segment | undefined): boolean {
  if (!clause || !isCondition(previous)) return false;
  return clause.tokens[0]?.word === 'then' || !DISCOURSE_MARKER.matchAt(clause, 0);
}

function continuesRawSentence(previous: Segment, clause: Segment, next?: Segment): boolean {
  if (isConsequence(previous, clause)) return true;
  if (isCondition(clause)) {
    return !isConsequence(clause, next) && !DISCOURSE_MARKER.matchAt(clause, 0);
  }
  return CONJUNCTION.matchAt(clause, 0) !== null;
}

/** Groups clauses by their punctuation or, without it, by their conjunctions. */
export function groupSentences(clauses: Segment[], isPunctuated: boolean): Segment[][] {
  const sentences: Segment[][] = [];
  clauses.forEach((clause, index) => {
    const sentence = sentences.at(-1) ?? [];
    const previous = sentence.at(-1);
    const isContinued =
      previous !== undefined &&
      sentence.length < MAX_CLAUSES_PER_SENTENCE &&
      (isPunctuated
        ? !['.', '?'].includes(getFinalPunctuation(previous))
        : continuesRawSentence(previous, clause, clauses[index + 1]));
    if (isContinued) sentence.push(clause);
    else sentences.push([clause]);
  });
  return sentences;
}

function hasQuestionForm(clause: Segment): boolean {
  const start = DISCOURSE_MARKER.skipForward(clause, 0);
  if (FALSE_QUESTION_START.matchAt(clause, start)) return false;
  return [VERB_SUBJECT, QUESTION_WORD, QUESTION_START].some((opening) =>
    opening.matchAt(clause, start),
  );
}

/** Returns, for each clause of one sentence, whether it is part of a question. */
export function listQuestionFlags(clauses: Segment[]): boolean[] {
  const flags = clauses.map(hasQuestionForm);
  const punctuation = getFinalPunctuation(clauses.at(-1));
  // A recognizer also ends "could you send it" with a period.
  if (punctuation === '.') {
    return clauses.map(
      (clause, index) => Boolean(flags[index]) && UNMARKED_QUESTION.occursIn(clause),
    );
  }
  if (punctuation !== '?') return flags;
  const firstIndex = flags.indexOf(true);
  return flags.map((_, index) => index >= firstIndex);
}

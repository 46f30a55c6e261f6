import { capitalize } from '../../language';
import type { Clause, Conversation } from '../conversation/Conversation';
import { getSiblingClause, removeRanges, sliceSegment } from '../conversation/segments';
import { isCondition } from '../conversation/sentences';
import { truncateText } from '../text/formatting';
import { WORDING } from '../text/wording';
import { VERB_SUBJECT } from '../vocabulary/clauseCores';
import { DISCOURSE_MARKER, QUESTION_START, QUESTION_WORD } from '../vocabulary/grammar';
import {
  ALTERNATIVE_START,
  CONFIRMATION_QUESTION,
  NUMERIC_ANSWER,
  QUESTION_AUXILIARY,
  QUESTION_PADDING,
  QUESTION_PREAMBLE,
} from '../vocabulary/questions';
import { isPrivateQuestion } from './isPrivateQuestion';
import { quoteSafeWords } from './quoteSafeWords';

const MAX_QUESTION_LENGTH = 200;

/** Returns the statement before "is that true?", which the question needs to make sense. */
function describePremise(conversation: Conversation, clause: Clause): string {
  const premise = CONFIRMATION_QUESTION.matchBefore(clause) && getSiblingClause(clause, -1);
  if (!premise || isPrivateQuestion({ conversation, clause: premise })) return '';
  const words = sliceSegment(premise, DISCOURSE_MARKER.skipForward(premise, 0));
  return `${quoteSafeWords(words)},`;
}

/** Returns the first half of "slaap je aan boord | of ga je naar huis?" when given the second. */
function findFirstAlternative(clause: Clause): Clause {
  const previous = getSiblingClause(clause, -1);
  const isSecondHalf =
    clause.utterance.isPunctuated && ALTERNATIVE_START.matchAt(clause, 0) !== null;
  return isSecondHalf && previous?.sentence === clause.sentence ? previous : clause;
}

function describeClause(clause: Clause, start: number): string {
  const words = sliceSegment(clause, start);
  const text = quoteSafeWords(removeRanges(words, QUESTION_PADDING.findAll(words)));
  return text && clause.tokens.at(-1)?.punctuation === ',' ? `${text},` : text;
}

/** Returns true for the second clause of "is it a fixed van | or does it change every day". */
export function isAlternative(clause: Clause): boolean {
  const followsQuestion = getSiblingClause(clause, -1)?.isQuestion ?? false;
  return followsQuestion && clause.isQuestion && ALTERNATIVE_START.matchAt(clause, 0) !== null;
}

/** Without punctuation, an answer can precede the question: "twenty minutes | do temps get tips". */
function findQuestionStart(clause: Clause): number {
  const start = QUESTION_PREAMBLE.skipForward(clause, DISCOURSE_MARKER.skipForward(clause, 0));
  if (clause.isQuestion || !NUMERIC_ANSWER.matchAt(clause, start)) return start;
  const openings = [QUESTION_WORD, QUESTION_START, VERB_SUBJECT, QUESTION_AUXILIARY].flatMap(
    (opening) => opening.findFirst(clause, start)?.start ?? [],
  );
  return openings.length > 0 ? Math.min(...openings) : start;
}

function listContinuations(clause: Clause): Clause[] {
  const next = getSiblingClause(clause, 1);
  if (next && next.sentence !== clause.sentence) return isAlternative(next) ? [next] : [];
  return clause.sentence.clauses.filter(
    (later) => later.index > clause.index && (later.isQuestion || isCondition(later)),
  );
}

/** Returns the text of `question`, without its preamble or private details. */
export function describeQuestion(conversation: Conversation, question: Clause): string {
  const clause = findFirstAlternative(question);
  if (isPrivateQuestion({ conversation, clause })) return WORDING[clause.language].personalQuestion;
  const continuations = listContinuations(clause).filter(
    (later) => !isPrivateQuestion({ conversation, clause: later }),
  );
  const parts = [
    describePremise(conversation, clause),
    describeClause(clause, findQuestionStart(clause)),
    ...continuations.map((later) => describeClause(later, 0)),
  ];
  const text = parts.filter(Boolean).join(' ').replace(/,$/, '');
  return `${truncateText(capitalize(text), MAX_QUESTION_LENGTH)}?`;
}

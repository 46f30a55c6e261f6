import { capitalize } from '../../language';
import type { Clause, Conversation } from '../conversation/Conversation';
import { getSiblingClause, removeRanges, sliceSegment } from '../conversation/segments';
import { isCondition } from '../conversation/sentences';
import { formatPhrase, truncateText } from '../text/formatting';
import { WORDING } from '../text/wording';
import { DISCOURSE_MARKER } from '../vocabulary/grammar';
import {
  CONFIRMATION_QUESTION,
  QUESTION_PADDING,
  QUESTION_PREAMBLE,
} from '../vocabulary/questions';
import { isPrivateQuestion } from './isPrivateQuestion';

const MAX_QUESTION_LENGTH = 200;

/** Returns the statement before "is that true?", which the question needs to make sense. */
function describePremise(conversation: Conversation, clause: Clause): string {
  const premise = CONFIRMATION_QUESTION.matchBefore(clause) && getSiblingClause(clause, -1);
  if (!premise || isPrivateQuestion({ conversation, clause: premise })) return '';
  return `${formatPhrase(sliceSegment(premise, DISCOURSE_MARKER.skipForward(premise, 0)))},`;
}

function describeClause(clause: Clause, start: number): string {
  const words = sliceSegment(clause, start);
  const text = formatPhrase(removeRanges(words, QUESTION_PADDING.findAll(words)));
  return text && clause.tokens.at(-1)?.punctuation === ',' ? `${text},` : text;
}

/** Returns the question that starts at `clause`, without its preamble or private details. */
export function describeQuestion(conversation: Conversation, clause: Clause): string {
  if (isPrivateQuestion({ conversation, clause })) return WORDING[clause.language].personalQuestion;
  const start = QUESTION_PREAMBLE.skipForward(clause, DISCOURSE_MARKER.skipForward(clause, 0));
  const continuations = clause.sentence.clauses
    .filter((later) => later.index > clause.index)
    .filter((later) => later.isQuestion || isCondition(later))
    .filter((later) => !isPrivateQuestion({ conversation, clause: later }));
  const parts = [
    describePremise(conversation, clause),
    describeClause(clause, start),
    ...continuations.map((later) => describeClause(later, 0)),
  ];
  const text = parts.filter(Boolean).join(' ').replace(/,$/, '');
  return `${truncateText(capitalize(text), MAX_QUESTION_LENGTH)}?`;
}

import type { Clause } from '../conversation/Conversation';
import { getSiblingClause, listClosingClauses, listContentWords } from '../conversation/segments';
import { getStance, isAgreement, isNegated } from '../conversation/stance';
import { isAsked } from '../conversation/topics';
import {
  DESCRIPTION,
  DISMISSAL,
  OTHER_HOURS_SUBJECT,
  OTHER_MINUTES_SUBJECT,
  PER_WEEK,
  SAME_AMOUNT,
} from '../vocabulary/amounts';
import { EXCEEDING, LOWER_LIMIT, UPPER_LIMIT, WISH } from '../vocabulary/modality';
import { LOCATION, TOLERANCE, TOLERANCE_QUESTION, TRAVEL_TOPIC } from '../vocabulary/topics';
import type { Amount } from './Amount';

const OTHER_SUBJECTS = { hours: OTHER_HOURS_SUBJECT, travel: OTHER_MINUTES_SUBJECT };

/** Returns true when nothing but function words surrounds the amount: "well, about 32". */
export function isBareAmount({ scope }: Amount): boolean {
  return listContentWords(scope).length === 0;
}

/** "No more than 30" and "over an hour is too far" state a limit; "not 40" rules a value out. */
export function isRuledOut({ scope, before, clause }: Amount): boolean {
  if (EXCEEDING.occursIn(before) || LOWER_LIMIT.occursIn(before)) return false;
  if (isNegated(scope)) return true;
  const next = getSiblingClause(clause, 1);
  if (!next || !DISMISSAL.matchAt(next, 0)) return false;
  return !WISH.occursIn(scope) && !UPPER_LIMIT.occursIn(scope);
}

/** Returns true for the hours on a payslip or the minutes of a break. */
export function measuresOtherSubject({
  topic,
  clause,
  scope,
  before,
  isPrompted,
}: Amount): boolean {
  if (topic === 'travel' && TRAVEL_TOPIC.occursIn(scope)) return false;
  const isAnswer = isAsked(clause, topic);
  const isWish = WISH.occursIn(before);
  if (!isAnswer && !isWish && OTHER_SUBJECTS[topic].occursIn(clause.utterance.prompt.question)) {
    return true;
  }
  const opensAnswer = isAnswer && listContentWords(before).length === 0;
  if (opensAnswer || (isPrompted && isWish) || PER_WEEK.occursIn(scope)) return false;
  return OTHER_SUBJECTS[topic].occursIn(scope);
}

function isAboutJourney(clause: Clause): boolean {
  const { sentence, side, utterance } = clause;
  const { question } = utterance.prompt;
  const mentionsLocation = LOCATION.occursIn(sentence) || LOCATION.occursIn(question);
  if (mentionsLocation || TRAVEL_TOPIC.occursIn(sentence)) return true;
  if (side === 'user') return false;
  return (
    TOLERANCE_QUESTION.occursIn(question) ||
    DESCRIPTION.occursIn(clause) ||
    TOLERANCE.occursIn(sentence)
  );
}

/** Returns true when the amount measures the working week or the commute. */
export function isRelevantAmount(amount: Amount): boolean {
  if (measuresOtherSubject(amount)) return false;
  return amount.topic === 'hours' || amount.isPrompted || isAboutJourney(amount.clause);
}

/** Returns true when the candidate goes on to say that they want to keep a current amount. */
export function isKept({ clause: { utterance } }: Amount): boolean {
  const mention = [utterance, utterance.next, utterance.next?.next]
    .flatMap(listClosingClauses)
    .find((clause) => SAME_AMOUNT.occursIn(clause));
  if (!mention) return false;
  if (mention.side === 'user') return isAgreement(getStance(mention.utterance.next));
  return !isNegated(mention) && !mention.isQuestion;
}

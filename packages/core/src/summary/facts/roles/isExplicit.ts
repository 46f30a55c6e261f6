import type { Utterance } from '../../conversation/Conversation';
import { listContentWords, removeRanges } from '../../conversation/segments';
import { getStance, isAgreement } from '../../conversation/stance';
import { isAsked } from '../../conversation/topics';
import { TRAVEL_TOPIC, WORKING } from '../../vocabulary/topics';
import type { ClassifiedMention, Role } from './Role';

const MAX_TERSE_TOKEN_COUNT = 25;
/** "I will take the bigger one." */
const MAX_CHOICE_TOKEN_COUNT = 6;
const ASSERTING_ROLES: Role[] = [
  'answer',
  'bareAnswer',
  'concession',
  'correction',
  'earliestDay',
  'limit',
  'other',
  'startPhrase',
  'startStatement',
  'unexplained',
  'wish',
];

/** Returns true for an utterance that has no other subject than hours, travel and the start. */
export function isTerse(utterance: Utterance | undefined): boolean {
  if (!utterance || utterance.tokens.length > MAX_TERSE_TOKEN_COUNT) return false;
  const factWords = [TRAVEL_TOPIC, WORKING].flatMap((words) => words.findAll(utterance));
  return listContentWords(removeRanges(utterance, factWords)).length === 0;
}

/**
 * Returns true for a value that leaves little to interpret: "about 55" after "how many hours?",
 * "32 hours, 40 minutes travel" as the first turn, or "can you do 6 hours?" before "yes".
 */
export function isExplicit(mention: ClassifiedMention): boolean {
  const { clause, topic, role } = mention;
  const { utterance, isQuestion } = clause;
  if (role === 'chosen') return (utterance.next?.tokens.length ?? 0) <= MAX_CHOICE_TOKEN_COUNT;
  if (!ASSERTING_ROLES.includes(role) || !isTerse(utterance)) return false;
  if (clause.side === 'user') {
    return isQuestion && isTerse(utterance.next) && isAgreement(getStance(utterance.next));
  }
  if (isQuestion) return false;
  if (isAsked(clause, topic)) return true;
  const lacksUnit = mention.topic !== 'start' && mention.source === 'context';
  const isInScreening = !utterance.previous || utterance.prompt.topics.length > 0;
  return isInScreening && !lacksUnit;
}

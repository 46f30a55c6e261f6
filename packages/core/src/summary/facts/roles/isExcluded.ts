import { listContentWords } from '../../conversation/segments';
import { isAsked, isStartStatement } from '../../conversation/topics';
import { DESCRIPTION, RANGE_END_LEAD_IN } from '../../vocabulary/amounts';
import { DAY_OFF, NEXT_CALL, OWN_ABILITY } from '../../vocabulary/availability';
import { OPENING_HOURS } from '../../vocabulary/jobs';
import {
  INABILITY,
  PREFERENCE,
  REJECTED_ALTERNATIVE,
  UPPER_LIMIT,
  WISH,
} from '../../vocabulary/modality';
import { CORRECTION } from '../../vocabulary/replies';
import { isTerse } from './isExplicit';
import { isUnacceptedProposal } from './isUnacceptedProposal';
import type { ClassifiedMention, Role } from './Role';

const FIRM_ROLES: Role[] = ['limit', 'wish', 'bareAnswer', 'startPhrase', 'startStatement'];

/** "I can't start on 14 June." Among more words, a negation can be about something else. */
function isDenied({ role, scope, before, clause }: ClassifiedMention): boolean {
  if (role !== 'ruledOut' || clause.isQuestion) return false;
  return listContentWords(scope).length <= 1 || INABILITY.matchBefore(before) !== null;
}

/** "I can start on 1 November. On second thought, 1 November won't work." */
function isWithdrawn({ value }: ClassifiedMention, next?: ClassifiedMention): boolean {
  return value !== null && next?.value === value && next.clause.side === 'remote' && isDenied(next);
}

/** "I work 40 hours now", without a word about wanting them. */
function isOnlyCurrent({ role, topic, clause }: ClassifiedMention): boolean {
  return (
    role === 'current' &&
    topic === 'hours' &&
    clause.side === 'remote' &&
    isTerse(clause.utterance) &&
    !WISH.occursIn(clause.utterance)
  );
}

/** The 38 in "I would rather work 30 hours than 38". */
function isRejectedAlternative({ clause, start }: ClassifiedMention): boolean {
  return REJECTED_ALTERNATIVE.matchBefore(clause, start) !== null;
}

/** The "after Easter" in "after Easter, the 31st of March". */
function isVagueBesideDay(mention: ClassifiedMention, other?: ClassifiedMention): boolean {
  if (mention.value !== null || mention.role === 'correction' || !other?.value) return false;
  return other.clause.sentence === mention.clause.sentence && isFirmAnswer(other);
}

/** "Sunday" among the candidate's working days, or in "can you call me on Sunday?". */
function isOtherDay({ topic, role, clause, scope }: ClassifiedMention): boolean {
  if (topic !== 'start' || FIRM_ROLES.includes(role)) return false;
  return (role === 'recurring' && isAsked(clause, 'schedule')) || NEXT_CALL.occursIn(scope);
}

/** "Can I have the 17th off?" */
function isDayOff({ topic, scope }: ClassifiedMention): boolean {
  return topic === 'start' && DAY_OFF.occursIn(scope);
}

/** "Is the tax portal open from 1 March?" asks about something other than the speaker. */
function isImpersonalQuestion({ topic, clause }: ClassifiedMention): boolean {
  if (topic !== 'start' || clause.side === 'user' || !clause.isQuestion) return false;
  if (isAsked(clause, 'start') || clause.contentWords.length === 0) return false;
  return !isStartStatement(clause) && !OWN_ABILITY.occursIn(clause);
}

/** The 40 in "from 40 to 32 hours", and the 45 in "between 45 minutes and an hour". */
function startsRange({ topic, clause }: ClassifiedMention, next?: ClassifiedMention): boolean {
  return (
    topic !== 'start' &&
    next?.clause === clause &&
    RANGE_END_LEAD_IN.matchBefore(clause, next.start) !== null
  );
}

function isFirmAnswer({ clause, role }: ClassifiedMention): boolean {
  return clause.side === 'remote' && FIRM_ROLES.includes(role);
}

/** After "32", neither "at least 24" nor "40 if it is busy" is what the candidate wants. */
function isConcessionAfterWish({ role }: ClassifiedMention, previous?: ClassifiedMention): boolean {
  return role === 'concession' && previous !== undefined && isFirmAnswer(previous);
}

/** After the answer "an hour", neither "I'd prefer 30 minutes" nor "this job is 20" counts. */
function isWithinTravelLimit(mention: ClassifiedMention, previous?: ClassifiedMention): boolean {
  if (mention.topic !== 'travel' || previous?.topic !== 'travel') return false;
  if (!isFirmAnswer(previous) || mention.value >= previous.value) return false;
  const { scope, clause } = mention;
  if (UPPER_LIMIT.occursIn(scope) || CORRECTION.occursIn(clause.sentence)) return false;
  return clause.side === 'user' ? DESCRIPTION.occursIn(scope) : PREFERENCE.occursIn(scope);
}

/**
 * Returns true when the words plainly rule out `mention`, whatever its score would be.
 * `previous` and `next` are the mentions of the same fact around it.
 */
export function isExcluded(
  mention: ClassifiedMention,
  previous?: ClassifiedMention,
  next?: ClassifiedMention,
): boolean {
  return (
    isDenied(mention) ||
    isWithdrawn(mention, next) ||
    isOnlyCurrent(mention) ||
    isRejectedAlternative(mention) ||
    isUnacceptedProposal(mention) ||
    [previous, next].some((other) => isVagueBesideDay(mention, other)) ||
    isOtherDay(mention) ||
    isDayOff(mention) ||
    OPENING_HOURS.occursIn(mention.clause) ||
    isImpersonalQuestion(mention) ||
    startsRange(mention, next) ||
    isConcessionAfterWish(mention, previous) ||
    isWithinTravelLimit(mention, previous)
  );
}

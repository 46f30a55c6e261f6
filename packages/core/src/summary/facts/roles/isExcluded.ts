import type { Utterance } from '../../conversation/Conversation';
import { listContentWords, listOpeningClauses } from '../../conversation/segments';
import { getStance, isAgreement, isNegated } from '../../conversation/stance';
import { isReadBack } from '../../conversation/topics';
import {
  COMPARATIVE_CHOICE,
  DESCRIPTION,
  RANGE_END_LEAD_IN,
  SAME_AMOUNT,
} from '../../vocabulary/amounts';
import { PREFERENCE, REJECTED_ALTERNATIVE, UPPER_LIMIT, WISH } from '../../vocabulary/modality';
import { AFFIRMATION, APPROVAL, CORRECTION } from '../../vocabulary/replies';
import { isTerse } from './isExplicit';
import type { ClassifiedMention, Role } from './Role';

const FIRM_ROLES: Role[] = ['limit', 'wish', 'bareAnswer'];
const ACCEPTANCE_CUES = [
  AFFIRMATION,
  APPROVAL,
  WISH,
  SAME_AMOUNT,
  ...Object.values(COMPARATIVE_CHOICE),
];

/** "I can't start on 14 June." With more words, the negation can be about something else. */
function isDenied({ role, scope, clause }: ClassifiedMention): boolean {
  return role === 'ruledOut' && !clause.isQuestion && listContentWords(scope).length <= 1;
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

/** "Can you start on 8 November?" "No, I can't." */
function isRefusedProposal({ clause }: ClassifiedMention): boolean {
  const { side, isQuestion, utterance } = clause;
  const isFinalQuestion = side === 'user' && isQuestion && clause === utterance.clauses.at(-1);
  return isFinalQuestion && getStance(utterance.next) === 'refused';
}

function showsAcceptance(reply: Utterance | undefined): boolean {
  const stance = getStance(reply);
  if (isAgreement(stance)) return true;
  if (stance === 'undecided') return false;
  return listOpeningClauses(reply).some(
    (clause) =>
      !clause.isQuestion &&
      !isNegated(clause) &&
      ACCEPTANCE_CUES.some((cue) => cue.occursIn(clause)),
  );
}

/** The user's value is the candidate's only when it repeats an answer, or a later reply accepts. */
function isUnacceptedProposal({ clause, topic }: ClassifiedMention): boolean {
  if (clause.side === 'remote' || isReadBack(clause, topic)) return false;
  const reply = clause.utterance.next;
  const secondReply = reply?.next?.next;
  return ![reply, secondReply].some(showsAcceptance);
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
    isRefusedProposal(mention) ||
    isUnacceptedProposal(mention) ||
    startsRange(mention, next) ||
    isConcessionAfterWish(mention, previous) ||
    isWithinTravelLimit(mention, previous)
  );
}

import {
  ACKNOWLEDGEMENT,
  AFFIRMATION,
  APPROVAL,
  COMMENT_START,
  DENIAL,
  FALSE_NEGATION,
  HESITATION,
  NEGATION,
  OBJECTION_QUESTION,
  REFUSAL,
  REMINDER,
  RESERVATION,
} from '../vocabulary/replies';
import { FOLLOW_UP_QUESTION } from '../vocabulary/topics';
import type { Clause, Segment, Utterance } from './Conversation';
import { listOpeningClauses, removeRanges, sliceSegment } from './segments';

/** How a reply receives what was said: "fine", "yes", "okay", "maybe", "no", or none of these. */
export type Stance = 'approved' | 'affirmed' | 'acknowledged' | 'undecided' | 'refused' | 'none';

/** "Yes" and "no" count within this many tokens from the start of a clause. */
const OPENING_TOKEN_COUNT = 2;
/** A clause with more content words is about something else than the proposal. */
const MAX_CONTENT_WORD_COUNT = 2;

/** From the strongest signal to the weakest: "yes, but that is too far" refuses. */
const STANCE_PRIORITY: Stance[] = ['refused', 'undecided', 'approved', 'affirmed', 'acknowledged'];

function removeFalseNegations(segment: Segment): Segment {
  return removeRanges(segment, FALSE_NEGATION.findAll(segment));
}

export function isNegated(segment: Segment): boolean {
  return NEGATION.occursIn(removeFalseNegations(segment));
}

function getClauseStance(clause: Clause): Stance | 'denied' {
  const literal = removeFalseNegations(clause);
  const opening = sliceSegment(literal, 0, OPENING_TOKEN_COUNT);
  if (clause.isQuestion && !AFFIRMATION.occursIn(opening)) return 'none';
  if (HESITATION.occursIn(clause)) return 'undecided';
  if (REFUSAL.occursIn(literal)) return 'refused';
  if (APPROVAL.occursIn(clause) && !isNegated(clause)) return 'approved';
  if (DENIAL.occursIn(opening)) return 'denied';
  if (AFFIRMATION.occursIn(clause) && !isNegated(clause)) return 'affirmed';
  return ACKNOWLEDGEMENT.occursIn(clause) ? 'acknowledged' : 'none';
}

/** Returns the stances of the opening clauses, up to where the reply turns to another subject. */
function listOpeningStances(reply: Utterance): (Stance | 'denied')[] {
  const stances: (Stance | 'denied')[] = [];
  for (const clause of listOpeningClauses(reply)) {
    const isDecided = stances.includes('approved') || stances.includes('affirmed');
    if (isDecided && clause.contentWords.length > MAX_CONTENT_WORD_COUNT) break;
    const stance = getClauseStance(clause);
    // After a yes, "but not today" and "maybe tomorrow" only concern the date.
    const isReservation = clause.dates.length > 0 || clause.contentWords.length > 0;
    if (!isDecided || !isReservation || stance === 'approved') stances.push(stance);
  }
  return stances;
}

/** Returns true for a question or request that "no" agrees to: "would you mind?". */
function isNegativeQuestion(clause: Clause): boolean {
  if (REMINDER.occursIn(clause)) return true;
  return clause.isQuestion && OBJECTION_QUESTION.occursIn(removeFalseNegations(clause));
}

/** People refuse with a negation or a reservation, so "that is right up my street" agrees. */
function isUnreservedComment(reply: Utterance): boolean {
  const opening = listOpeningClauses(reply);
  return (
    COMMENT_START.matchAt(reply, 0) !== null &&
    !opening.some(
      (clause) => clause.isQuestion || isNegated(clause) || RESERVATION.occursIn(clause),
    )
  );
}

function readStance(reply: Utterance): Stance {
  const stances = listOpeningStances(reply);
  const firstStance = stances.find((stance) => stance !== 'none' && stance !== 'acknowledged');
  const question = reply.previous?.clauses.at(-1);
  if (question && isNegativeQuestion(question)) {
    if (firstStance === 'denied') return 'approved';
    if (firstStance === 'affirmed' && question.isQuestion && !stances.includes('approved')) {
      return 'refused';
    }
  }
  if (firstStance === 'denied') return 'refused';
  const stance = STANCE_PRIORITY.find((candidate) => stances.includes(candidate));
  return stance ?? (question?.isQuestion && isUnreservedComment(reply) ? 'affirmed' : 'none');
}

/** Every task and value in an utterance asks for the stance of the same reply. */
const stancesByReply = new WeakMap<Utterance, Stance>();

export function getStance(reply: Utterance | undefined): Stance {
  if (!reply) return 'none';
  const stance = stancesByReply.get(reply) ?? readStance(reply);
  stancesByReply.set(reply, stance);
  return stance;
}

export function isAgreement(stance: Stance): boolean {
  return stance === 'approved' || stance === 'affirmed';
}

export function isPositive(stance: Stance): boolean {
  return isAgreement(stance) || stance === 'acknowledged';
}

export function isNegative(stance: Stance): boolean {
  return stance === 'refused' || stance === 'undecided';
}

/** Returns true when the reply to `clause` answers a later question about something else. */
export function precedesOtherQuestion({ utterance, sentence }: Clause): boolean {
  const last = utterance.clauses.at(-1);
  if (!last?.isQuestion || last.sentence === sentence) return false;
  return (
    last.sentence.clauses.some(({ contentWords }) => contentWords.length > 0) &&
    !FOLLOW_UP_QUESTION.occursIn(last)
  );
}

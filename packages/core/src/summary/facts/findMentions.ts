import type { Agreement } from '../agreements/Agreement';
import type { Clause, Conversation } from '../conversation/Conversation';
import { overlapsRanges } from '../conversation/segments';
import { isStartStatement } from '../conversation/topics';
import { findAmounts } from './findAmounts';
import { findStartMentions } from './findStartMentions';
import type { Amount, StartMention } from './Mention';

export interface Mentions {
  hours: Amount[];
  travel: Amount[];
  start: StartMention[];
  /** The clauses that can describe the candidate's availability. */
  availabilityClauses: Clause[];
}

/** Finds everything in a call that can give the candidate's hours, travel time or start. */
export function findMentions(conversation: Conversation, agreements: Agreement[]): Mentions {
  // The date of an agreed or a proposed task or appointment seldom says anything about availability.
  const agreementClauses = new Set(
    agreements
      .filter(({ acts, isAgreed }) => isAgreed || acts[0]?.kind !== 'mention')
      .flatMap(({ clauses }) => clauses)
      .filter((clause) => !isStartStatement(clause)),
  );
  // In a promise, "within the hour" is a deadline.
  const amounts = findAmounts(conversation.clauses).filter(
    (amount) =>
      !agreementClauses.has(amount.clause) || !overlapsRanges(amount, amount.clause.dates),
  );
  return {
    hours: amounts.filter(({ topic }) => topic === 'hours'),
    travel: amounts.filter(({ topic }) => topic === 'travel'),
    start: findStartMentions(conversation, agreementClauses),
    availabilityClauses: conversation.clauses.filter((clause) => !agreementClauses.has(clause)),
  };
}

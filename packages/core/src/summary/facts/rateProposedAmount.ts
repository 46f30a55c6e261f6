import type { Utterance } from '../conversation/Conversation';
import { listContentWords, listOpeningClauses } from '../conversation/segments';
import {
  getStance,
  isAgreement,
  isNegated,
  isNegative,
  precedesOtherQuestion,
} from '../conversation/stance';
import { describesCurrentJob, isAsked, isReadBack } from '../conversation/topics';
import { COMPARATIVE_CHOICE, DESCRIPTION } from '../vocabulary/amounts';
import { OTHER_PERSON, UNCERTAINTY, WISH } from '../vocabulary/modality';
import { MERE_INTEREST, READ_BACK } from '../vocabulary/replies';
import type { Amount } from './Amount';
import { isKept, isRelevantAmount, isRuledOut } from './amountCues';
import { STRENGTH, type Strength } from './claims';

/** Returns the option that a reply such as "the bigger one" or "the one in Soest" picks. */
function findChosenOption(options: Amount[], reply: Utterance): Amount | undefined {
  if (options.length < 2) return undefined;
  const ascending = [...options].sort((left, right) => left.value - right.value);
  if (COMPARATIVE_CHOICE.larger.occursIn(reply)) return ascending.at(-1);
  if (COMPARATIVE_CHOICE.smaller.occursIn(reply)) return ascending[0];
  if (COMPARATIVE_CHOICE.first.occursIn(reply)) return options[0];
  if (COMPARATIVE_CHOICE.last.occursIn(reply)) return options.at(-1);
  const words = listOpeningClauses(reply)
    .filter((clause) => !isNegated(clause))
    .flatMap(({ contentWords }) => contentWords);
  const named = options.filter(({ after }) =>
    listContentWords(after).some((word) => words.includes(word)),
  );
  return named.length === 1 ? named[0] : undefined;
}

function isCounterproposal(other: Amount, { clause, value }: Amount): boolean {
  if (other.clause.utterance !== clause.utterance.next || other.value === value) return false;
  return !isRuledOut(other) && !describesCurrentJob(other.scope);
}

/** Returns true when a plain "yes" accepts the amount, and does not only show attention. */
function invitesConfirmation({ clause, start, scope }: Amount): boolean {
  const isBareValue = start === 0 && clause.contentWords.length === 0;
  return (
    isBareValue ||
    !clause.utterance.isPunctuated ||
    READ_BACK.occursIn(clause) ||
    WISH.occursIn(scope)
  );
}

function rateByReply(amount: Amount, reply: Utterance): Strength | null {
  const { clause, topic, scope } = amount;
  const stance = getStance(reply);
  if (isNegative(stance) || (precedesOtherQuestion(clause) && !isAsked(clause, topic))) return null;
  if (clause.utterance.clauses.at(-1)?.isQuestion) {
    return isAgreement(stance) ? STRENGTH.stated : STRENGTH.possible;
  }
  if (!isAgreement(stance)) return null;
  if (MERE_INTEREST.matchAt(reply, 0) || (stance === 'affirmed' && !invitesConfirmation(amount))) {
    return null;
  }
  return topic === 'travel' && DESCRIPTION.occursIn(scope) ? STRENGTH.mentioned : STRENGTH.implied;
}

/**
 * Rates an amount that the user names, which counts only when the candidate takes it over.
 * `neighbors` holds the amount with those on the same topic directly before and after it.
 */
export function rateProposedAmount(amount: Amount, neighbors: Amount[]): Strength | null {
  const { clause, scope, topic } = amount;
  const reply = clause.utterance.next;
  if (isRuledOut(amount) || OTHER_PERSON.occursIn(scope)) return null;
  if (isReadBack(clause, topic) && !DESCRIPTION.occursIn(scope)) return STRENGTH.stated;
  if (!reply || !isRelevantAmount(amount) || (UNCERTAINTY.occursIn(clause) && !clause.isQuestion)) {
    return null;
  }
  if (describesCurrentJob(scope) && !WISH.occursIn(scope)) {
    return isKept(amount) ? STRENGTH.stated : null;
  }
  const options = neighbors.filter((option) => option.clause.utterance === clause.utterance);
  const chosen = findChosenOption(options, reply);
  if (chosen) return chosen === amount ? STRENGTH.stated : null;
  return neighbors.some((other) => isCounterproposal(other, amount))
    ? null
    : rateByReply(amount, reply);
}

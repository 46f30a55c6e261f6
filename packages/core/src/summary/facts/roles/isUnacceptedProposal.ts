import type { Utterance } from '../../conversation/Conversation';
import { listOpeningClauses } from '../../conversation/segments';
import {
  getStance,
  isAgreement,
  isNegated,
  precedesOtherQuestion,
} from '../../conversation/stance';
import { isAsked, isReadBack } from '../../conversation/topics';
import { SAME_AMOUNT } from '../../vocabulary/amounts';
import { WISH } from '../../vocabulary/modality';
import { AFFIRMATION, APPROVAL } from '../../vocabulary/replies';
import { correctsUnitToDistance } from '../distances';
import type { Mention } from '../Mention';

const ACCEPTANCE_CUES = [AFFIRMATION, APPROVAL, WISH, SAME_AMOUNT];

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

/** The user's value is the candidate's only when it repeats an answer, or a reply accepts it. */
export function isUnacceptedProposal({ clause, topic }: Mention): boolean {
  if (clause.side === 'remote' || isReadBack(clause, topic)) return false;
  const { next: reply, clauses } = clause.utterance;
  // "Can you start on 8 November?" "No, I can't."
  const isFinalQuestion = clause.isQuestion && clause === clauses.at(-1);
  if (isFinalQuestion && getStance(reply) === 'refused') return true;
  if (topic === 'travel' && correctsUnitToDistance(reply)) return true;
  // In "It is 40 hours. Do you have a car?", a yes is about the car.
  const answersOtherQuestion = precedesOtherQuestion(clause) && !isAsked(clause, topic);
  if (showsAcceptance(reply) && !answersOtherQuestion) return false;
  return !showsAcceptance(reply?.next?.next);
}

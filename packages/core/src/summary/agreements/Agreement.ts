import type { Assignee } from '../../documents';
import type { DateMention } from '../../language';
import type { Clause, Segment } from '../conversation/Conversation';
import type { SpeechAct } from './SpeechAct';

/** A task or an appointment, in its state at some point of the conversation. */
export interface Agreement {
  /** `both` for an appointment. */
  assignee: Assignee;
  isAgreed: boolean;
  date: DateMention | null;
  /** The time of an appointment, as HH:mm. */
  time: string | null;
  /** The clauses that are about it, in order. The first one is its evidence. */
  clauses: [Clause, ...Clause[]];
  /** The ways in which a task was put. */
  acts: SpeechAct[];
  /** What "it" means in `acts`. */
  referent: Segment | null;
  /** The words by which a later clause can refer to it. */
  keywords: string[];
}

/** How many of the latest agreements a clause can refer to. Keeps long calls linear. */
const MAX_OPEN_AGREEMENT_COUNT = 12;

export function getLastClause({ clauses }: Agreement): Clause {
  return clauses.at(-1) ?? clauses[0];
}

/** Returns the agreements last discussed within `maxDistance` utterances, the latest first. */
export function listRecentAgreements(
  agreements: Agreement[],
  clause: Clause,
  maxDistance = Infinity,
): Agreement[] {
  return agreements
    .slice(-MAX_OPEN_AGREEMENT_COUNT)
    .filter(
      (agreement) =>
        clause.utterance.index - getLastClause(agreement).utterance.index <= maxDistance,
    )
    .reverse()
    .sort((left, right) => getLastClause(right).index - getLastClause(left).index);
}

export function createAgreement(assignee: Assignee, clause: Clause): Agreement {
  return {
    assignee,
    isAgreed: false,
    date: null,
    time: null,
    clauses: [clause],
    acts: [],
    referent: null,
    keywords: [],
  };
}

/** A bare date belongs to an agreement discussed at most this many utterances ago. */
export const MAX_FOLLOW_UP_DISTANCE = 3;

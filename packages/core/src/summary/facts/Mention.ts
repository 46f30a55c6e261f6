import type { DateMention, TokenRange } from '../../language';
import type { Clause } from '../conversation/Conversation';
import type { ValueContext } from '../conversation/valueContexts';

export const AMOUNT_TOPICS = ['hours', 'travel'] as const;

export type AmountTopic = (typeof AMOUNT_TOPICS)[number];

interface BaseMention extends TokenRange, ValueContext {
  clause: Clause;
}

/** A number that can be weekly hours or a travel time in minutes. */
export interface Amount extends BaseMention {
  topic: AmountTopic;
  value: number;
  /** What gives the number its topic. A `guess` is the less likely reading of a bare number. */
  source: 'unit' | 'calculation' | 'context' | 'guess';
  /** The topic was asked about, or is still under discussion. */
  isPrompted: boolean;
}

/** A date that can say when the candidate starts. */
export interface StartMention extends BaseMention {
  topic: 'start';
  /** The first working day as YYYY-MM-DD, or null for "mid February" and "after the 20th". */
  value: string | null;
  date: DateMention;
  /** How the candidate's availability relates to the date. Only `from` gives a start date. */
  relation: 'from' | 'after' | 'notBefore' | 'before' | 'until';
  /** The clause proposes a task or an appointment. */
  isInAgreement: boolean;
}

/** Words, spoken by either side, that can give the value of one of the candidate's facts. */
export type Mention = Amount | StartMention;

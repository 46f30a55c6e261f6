import type { TokenRange } from '../../language';
import type { Clause } from '../conversation/Conversation';
import type { ValueContext } from '../conversation/valueContexts';
import type { Strength } from './claims';

export type AmountTopic = 'hours' | 'travel';

/** A number that can be weekly hours or a travel time in minutes. */
export interface Amount extends TokenRange, ValueContext {
  topic: AmountTopic;
  value: number;
  hasUnit: boolean;
  /** The topic was asked about, or is still under discussion. */
  isPrompted: boolean;
  clause: Clause;
}

export interface AmountClaim {
  amount: Amount;
  strength: Strength;
}

const TYPICAL_RANGES: Record<AmountTopic, { min: number; max: number }> = {
  hours: { min: 12, max: 48 },
  travel: { min: 10, max: 90 },
};

/** Returns true for a value that most candidates could give as their week or their commute. */
export function isTypicalValue(topic: AmountTopic, value: number): boolean {
  const { min, max } = TYPICAL_RANGES[topic];
  return Number.isInteger(value) && value >= min && value <= max;
}

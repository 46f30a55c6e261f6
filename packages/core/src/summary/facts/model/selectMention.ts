import type { Mention } from '../Mention';
import { getSum } from './scoring';

/** Below this probability a fact is null, because a wrong value is worse than a missing one. */
export const MIN_PROBABILITY = 0.75;

/** Returns the mention whose value, over all its mentions, reaches MIN_PROBABILITY, or null. */
export function selectMention<Item extends Mention>(
  predictions: { mention: Item; probability: number }[],
): Item | null {
  const ranked = predictions.toSorted((left, right) => right.probability - left.probability);
  const best = ranked.filter(({ mention }) => mention.value === ranked[0]?.mention.value);
  if (getSum(best.map(({ probability }) => probability)) < MIN_PROBABILITY) return null;
  // The evidence stays with the candidate's own words when the user repeats their value.
  return (best.find(({ mention }) => mention.clause.side === 'remote') ?? best[0])?.mention ?? null;
}

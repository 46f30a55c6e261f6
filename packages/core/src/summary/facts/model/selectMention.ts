import type { Mention } from '../Mention';

/** Below this probability a fact is null, because a wrong value is worse than a missing one. */
const MIN_PROBABILITY = 0.75;
/** An explicit value that no other competes with counts unless its context speaks against it. */
const MIN_EXPLICIT_PROBABILITY = 0.25;

/**
 * Returns a mention of the value whose mentions together are probable enough, or null.
 * All starts without a day count as one value.
 */
export function selectMention<Item extends Mention>(
  predictions: { mention: Item; isExplicit: boolean; probability: number }[],
): Item | null {
  const totals = new Map<Mention['value'], number>();
  for (const { mention, probability } of predictions) {
    totals.set(mention.value, (totals.get(mention.value) ?? 0) + probability);
  }
  const isUncontested = totals.size === 1 && predictions.some(({ isExplicit }) => isExplicit);
  const minProbability = isUncontested ? MIN_EXPLICIT_PROBABILITY : MIN_PROBABILITY;
  const mentions = predictions
    .filter(({ mention }) => (totals.get(mention.value) ?? 0) >= minProbability)
    .sort((left, right) => right.probability - left.probability)
    .map(({ mention }) => mention);
  // The evidence stays with the candidate's own words when the user repeats their value.
  return mentions.find(({ clause }) => clause.side === 'remote') ?? mentions[0] ?? null;
}

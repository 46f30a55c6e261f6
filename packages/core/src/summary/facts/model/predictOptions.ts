import { getProbabilities, type Option, type Weights } from './scoring';
// `npm run train` writes this file.
import trainedWeights from './weights.json' with { type: 'json' };

/** Returns the weights of each "table/group". A Map finds a name faster than a large object does. */
function indexWeights(weights: Weights): Map<string, Map<string, number>> {
  return new Map(
    Object.entries(weights).flatMap(([table, groups]) =>
      Object.entries(groups).map(([group, values]) => [
        `${table}/${group}`,
        new Map(Object.entries(values)),
      ]),
    ),
  );
}

const WEIGHTS_BY_GROUP = indexWeights(trainedWeights);

/** Adds up the weights of the features of an option. */
function getScore({ baseScore, tables, features }: Option): number {
  let score = baseScore;
  for (const [group, names] of Object.entries(features)) {
    for (const table of tables) {
      const weights = WEIGHTS_BY_GROUP.get(`${table}/${group}`);
      for (const name of names) score += weights?.get(name) ?? 0;
    }
  }
  return score;
}

/** Returns the probability of each of `options`. The remainder is the probability of none. */
export function predictOptions(options: Option[]): number[] {
  return getProbabilities(options.map(getScore));
}

import { getProbabilities, type Option, type Weights } from './scoring';
// `npm run train` writes this file.
import trainedWeights from './weights.json' with { type: 'json' };

type WeightsByGroup = Map<string, Map<string, number>>;

const WEIGHTS: Weights = trainedWeights;
/** The sum of each combination of tables, so that a feature is looked up once. */
const sumsByTables = new Map<string, WeightsByGroup>();

function sumTables(tables: string[]): WeightsByGroup {
  const sums: WeightsByGroup = new Map();
  for (const [group, weights] of tables.flatMap((table) => Object.entries(WEIGHTS[table] ?? {}))) {
    const groupSums = sums.get(group) ?? new Map<string, number>();
    for (const [name, weight] of Object.entries(weights)) {
      groupSums.set(name, (groupSums.get(name) ?? 0) + weight);
    }
    sums.set(group, groupSums);
  }
  return sums;
}

function getWeights(tables: string[]): WeightsByGroup {
  const key = tables.join();
  const sums = sumsByTables.get(key) ?? sumTables(tables);
  sumsByTables.set(key, sums);
  return sums;
}

/** Adds up the weights of the features of an option. */
function getScore({ baseScore, tables, features }: Option): number {
  let score = baseScore;
  getWeights(tables).forEach((weights, group) => {
    for (const name of features[group] ?? []) score += weights.get(name) ?? 0;
  });
  return score;
}

/** Returns the probability of each of `options`. The remainder is the probability of none. */
export function predictOptions(options: Option[]): number[] {
  return getProbabilities(options.map(getScore));
}

import type { Features } from '../features/Features';

/** The weight of each feature, as `weights[table][group][name]`. A missing weight is 0. */
export type Weights = Record<string, Record<string, Record<string, number>>>;

/** One of the things that the model chooses from. It can also choose none of them. */
export interface Option {
  /** The score before any feature is weighed. */
  baseScore: number;
  /** The tables of weights that apply, such as the one for hours and the one for the speaker. */
  tables: string[];
  features: Features;
}

export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the softmax of `scores` beside the choice of none, whose score is 0. */
export function getProbabilities(scores: number[]): number[] {
  // Subtracting the highest score keeps Math.exp from overflowing.
  const maxScore = scores.reduce((max, score) => Math.max(max, score), 0);
  const odds = scores.map((score) => Math.exp(score - maxScore));
  const total = getSum(odds) + Math.exp(-maxScore);
  return odds.map((value) => value / total);
}

import type { Mention } from '../Mention';

/** What a speaker does with a mention. The names are keys in the weights, so retrain after a change. */
export type Role =
  | 'ability'
  | 'absence'
  | 'answer'
  | 'bare'
  | 'bareAnswer'
  | 'chosen'
  | 'concession'
  | 'conclusion'
  | 'correction'
  | 'current'
  | 'deadline'
  | 'earliestDay'
  | 'ending'
  | 'excluded'
  | 'guess'
  | 'kept'
  | 'limit'
  | 'other'
  | 'otherSource'
  | 'otherSubject'
  | 'recurring'
  | 'ruledOut'
  | 'startPhrase'
  | 'startStatement'
  | 'undated'
  | 'unexplained'
  | 'wish';

export type ClassifiedMention = Mention & { role: Role };

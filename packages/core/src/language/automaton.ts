import { createWordFilter, getFilterKey, type WordFilter } from './wordFilter';

/**
 * What a transition reads: a whole word, a word with a stem, any number or any token.
 * `start` and `end` read no token, and are allowed only at the first or past the last one.
 */
export type TransitionKind =
  'word' | 'prefix' | 'suffix' | 'infix' | 'number' | 'any' | 'start' | 'end';

export interface Transition {
  kind: TransitionKind;
  /** The word or the stem; empty for the other kinds. */
  text: string;
  next: State;
}

/** A state of the automaton that recognizes a set of phrases. */
export interface State {
  transitions: Transition[];
  isFinal: boolean;
  /** Set by `getTransitionTable`. */
  table: TransitionTable | null;
}

/** A state's transitions, indexed for lookup. Those that read the same input lead to one state. */
interface TransitionTable {
  statesByWord: Map<string, State>;
  /** The `columnBit` of each word. Most states have few words, so this saves most lookups. */
  wordColumnBits: number;
  prefixesByFirstCode: Map<number, Transition[]>;
  suffixesByLastCode: Map<number, Transition[]>;
  infixes: Transition[];
  /** Undefined when the state has no stem. */
  stemFilter: WordFilter | undefined;
  numberState: State | undefined;
  anyState: State | undefined;
  startState: State | undefined;
  endState: State | undefined;
}

export function createState(transitions: Transition[], isFinal = false): State {
  return { transitions, isFinal, table: null };
}

/** Returns a state that accepts whatever one of `states` accepts. */
export function mergeStates(states: State[]): State {
  if (states.length === 1 && states[0]) return states[0];
  const merged = createState([]);
  for (const state of new Set(states)) {
    merged.transitions.push(...state.transitions);
    merged.isFinal ||= state.isFinal;
  }
  return merged;
}

function groupTransitions<Key>(
  transitions: Transition[],
  getKey: (transition: Transition) => Key,
): Map<Key, Transition[]> {
  const groups = new Map<Key, Transition[]>();
  for (const transition of transitions) {
    const key = getKey(transition);
    const group = groups.get(key);
    if (group) group.push(transition);
    else groups.set(key, [transition]);
  }
  return groups;
}

function mergeTargets(transitions: Transition[]): State {
  return mergeStates(transitions.map(({ next }) => next));
}

function mergeOptionalTargets(transitions: Transition[] | undefined): State | undefined {
  return transitions && mergeTargets(transitions);
}

function createTransitionTable(transitions: Transition[]): TransitionTable {
  const byKind = groupTransitions(transitions, ({ kind }) => kind);
  const prefixes = byKind.get('prefix') ?? [];
  const suffixes = byKind.get('suffix') ?? [];
  const infixes = byKind.get('infix') ?? [];
  const stems = [...prefixes, ...suffixes, ...infixes];
  const statesByWord = new Map<string, State>();
  let wordColumnBits = 0;
  groupTransitions(byKind.get('word') ?? [], ({ text }) => text).forEach((group, word) => {
    statesByWord.set(word, mergeTargets(group));
    wordColumnBits |= getFilterKey(word).columnBit;
  });
  return {
    statesByWord,
    wordColumnBits,
    prefixesByFirstCode: groupTransitions(prefixes, ({ text }) => text.charCodeAt(0)),
    suffixesByLastCode: groupTransitions(suffixes, ({ text }) => text.charCodeAt(text.length - 1)),
    infixes,
    stemFilter: stems.length > 0 ? createWordFilter(stems) : undefined,
    numberState: mergeOptionalTargets(byKind.get('number')),
    anyState: mergeOptionalTargets(byKind.get('any')),
    startState: mergeOptionalTargets(byKind.get('start')),
    endState: mergeOptionalTargets(byKind.get('end')),
  };
}

/** Builds the table on first use, because matching never reaches most states. */
export function getTransitionTable(state: State): TransitionTable {
  return (state.table ??= createTransitionTable(state.transitions));
}

/** Returns the states that `word` leads to by a stem. Comparing lengths saves most searches. */
export function listStemStates(state: State, word: string): State[] {
  const { prefixesByFirstCode, suffixesByLastCode, infixes } = getTransitionTable(state);
  const states: State[] = [];
  for (const { text, next } of prefixesByFirstCode.get(word.charCodeAt(0)) ?? []) {
    if (word.length >= text.length && word.startsWith(text)) states.push(next);
  }
  for (const { text, next } of suffixesByLastCode.get(word.charCodeAt(word.length - 1)) ?? []) {
    if (word.length >= text.length && word.endsWith(text)) states.push(next);
  }
  for (const { text, next } of infixes) {
    if (word.length >= text.length && word.includes(text)) states.push(next);
  }
  return states;
}

import type { Token } from './Token';
import { createWordFilter, type WordFilter, type WordShape } from './wordFilter';
import { expandContraction, normalizeWord } from './words';

const MAX_GAP_LENGTH = 6;
const SYMBOL = /[()[\]|,]|[^\s()[\]|,]+/g;

interface PredicateTransition {
  isMatch(token: Token): boolean;
  /** The words that can match; null when only numbers can. */
  shape: WordShape | null;
  /** The last character that a word needs, or undefined for any. It saves most calls of `isMatch`. */
  lastCharacter: string | undefined;
  next: State;
}

/** A state of the automaton that recognizes a set of phrases. */
export interface State {
  wordTransitions: Map<string, State[]>;
  predicateTransitions: PredicateTransition[];
  /** Transitions that consume no token, allowed only at the first or past the last token. */
  anchorTransitions: { anchor: '^' | '$'; next: State }[];
  isFinal: boolean;
}

export interface PhraseSet {
  startState: State;
  firstWordFilter: WordFilter;
}

/** Builds the state that matches a part of a pattern and then continues at `next`. */
type StateBuilder = (next: State) => State;

function createState(fields: Partial<State> = {}): State {
  return {
    wordTransitions: fields.wordTransitions ?? new Map(),
    predicateTransitions: fields.predicateTransitions ?? [],
    anchorTransitions: fields.anchorTransitions ?? [],
    isFinal: fields.isFinal ?? false,
  };
}

function mergeStates(states: State[]): State {
  const merged = createState({ isFinal: states.some((state) => state.isFinal) });
  for (const state of states) {
    for (const [word, targets] of state.wordTransitions) {
      merged.wordTransitions.set(
        word,
        merged.wordTransitions.get(word)?.concat(targets) ?? targets,
      );
    }
    merged.predicateTransitions.push(...state.predicateTransitions);
    merged.anchorTransitions.push(...state.anchorTransitions);
  }
  return merged;
}

function createPredicateBuilder(
  isMatch: (token: Token) => boolean,
  shape: WordShape | null = { prefix: '', suffix: '' },
): StateBuilder {
  const lastCharacter = shape?.suffix.at(-1);
  return (next) => createState({ predicateTransitions: [{ isMatch, shape, lastCharacter, next }] });
}

const buildAnyToken = createPredicateBuilder(() => true);

function buildGap(next: State): State {
  let state = next;
  for (let length = 0; length < MAX_GAP_LENGTH; length += 1) {
    state = mergeStates([next, buildAnyToken(state)]);
  }
  return state;
}

function parseWildcard(symbol: string): StateBuilder {
  const stem = normalizeWord(symbol.replaceAll('*', ''));
  if (!symbol.startsWith('*')) {
    return createPredicateBuilder(({ word }) => word.startsWith(stem), {
      prefix: stem,
      suffix: '',
    });
  }
  if (!symbol.endsWith('*')) {
    return createPredicateBuilder(({ word }) => word.endsWith(stem), { prefix: '', suffix: stem });
  }
  return createPredicateBuilder(({ word }) => word.includes(stem));
}

function parseTerm(symbol: string): StateBuilder {
  if (symbol === '...') return buildGap;
  if (symbol === '_') return buildAnyToken;
  if (symbol === '#') return createPredicateBuilder(({ value }) => value !== undefined, null);
  if (symbol === '^' || symbol === '$') {
    return (next) => createState({ anchorTransitions: [{ anchor: symbol, next }] });
  }
  if (symbol.includes('*')) return parseWildcard(symbol);
  const words = expandContraction(symbol).map(normalizeWord);
  return (next) =>
    words.reduceRight(
      (state, word) => createState({ wordTransitions: new Map([[word, [state]]]) }),
      next,
    );
}

/** Parses alternatives up to the `closer` symbol, or to the end when it is undefined. */
function parseAlternatives(symbols: Iterator<string, undefined>, closer?: string): StateBuilder {
  let sequence: StateBuilder[] = [];
  const sequences = [sequence];
  for (let symbol = symbols.next().value; symbol !== closer; symbol = symbols.next().value) {
    if (symbol === undefined || symbol === ')' || symbol === ']') {
      throw new SyntaxError(`Unbalanced pattern: expected ${closer}, received ${symbol}`);
    } else if (symbol === '|' || symbol === ',') {
      sequence = [];
      sequences.push(sequence);
    } else if (symbol === '(') {
      sequence.push(parseAlternatives(symbols, ')'));
    } else if (symbol === '[') {
      const buildOptional = parseAlternatives(symbols, ']');
      sequence.push((next) => mergeStates([buildOptional(next), next]));
    } else {
      sequence.push(parseTerm(symbol));
    }
  }
  const alternatives = sequences.filter((builders) => builders.length > 0);
  return (next) =>
    mergeStates(
      alternatives.map((builders) => builders.reduceRight((state, build) => build(state), next)),
    );
}

/**
 * Compiles phrases, given as an array or separated by commas. A phrase is a sequence of:
 * - `word`, which ignores case, accents, hyphens and contractions
 * - `stem*`, `*stem` or `*stem*`: a word that starts with, ends with or contains the stem
 * - `(a|b c)`: alternatives; `[a|b c]`: optional alternatives
 * - `#`: a number; `_`: any token; `...`: up to MAX_GAP_LENGTH tokens
 * - `^` and `$`: the start and the end of the tokens
 */
export function compilePhrases(patterns: string | readonly string[]): PhraseSet {
  const source = typeof patterns === 'string' ? patterns : patterns.join(',');
  const symbols: string[] = source.match(SYMBOL) ?? [];
  const startState = parseAlternatives(symbols.values())(createState({ isFinal: true }));
  const firstWordFilter = createWordFilter([
    ...[...startState.wordTransitions.keys()].map((word) => ({ prefix: word, suffix: word })),
    ...startState.predicateTransitions.flatMap(({ shape }) => shape ?? []),
  ]);
  return { startState, firstWordFilter };
}

import type { Token } from './Token';
import { expandContraction, normalizeWord } from './words';

const MAX_GAP_LENGTH = 6;
const SYMBOL = /[()[\]|,]|[^\s()[\]|,]+/g;

interface PredicateTransition {
  isMatch(token: Token): boolean;
  next: PhraseSet;
}

/** A state of the automaton that recognizes a set of phrases; the set is its start state. */
export interface PhraseSet {
  wordTransitions: Map<string, PhraseSet[]>;
  /** Transitions on `stem*`, by the first letter of the stem. */
  prefixTransitions: Map<string, PredicateTransition[]>;
  predicateTransitions: PredicateTransition[];
  /** Transitions that consume no token, allowed only at the first or past the last token. */
  anchorTransitions: { anchor: '^' | '$'; next: PhraseSet }[];
  isFinal: boolean;
}

/** Builds the state that matches a part of a pattern and then continues at `next`. */
type StateBuilder = (next: PhraseSet) => PhraseSet;

function createState(fields: Partial<PhraseSet> = {}): PhraseSet {
  return {
    wordTransitions: fields.wordTransitions ?? new Map(),
    prefixTransitions: fields.prefixTransitions ?? new Map(),
    predicateTransitions: fields.predicateTransitions ?? [],
    anchorTransitions: fields.anchorTransitions ?? [],
    isFinal: fields.isFinal ?? false,
  };
}

function mergeTransitions<Value>(target: Map<string, Value[]>, source: Map<string, Value[]>): void {
  for (const [key, values] of source) target.set(key, target.get(key)?.concat(values) ?? values);
}

function mergeStates(states: PhraseSet[]): PhraseSet {
  const merged = createState({ isFinal: states.some((state) => state.isFinal) });
  for (const state of states) {
    mergeTransitions(merged.wordTransitions, state.wordTransitions);
    mergeTransitions(merged.prefixTransitions, state.prefixTransitions);
    merged.predicateTransitions.push(...state.predicateTransitions);
    merged.anchorTransitions.push(...state.anchorTransitions);
  }
  return merged;
}

function createPredicateBuilder(isMatch: (token: Token) => boolean): StateBuilder {
  return (next) => createState({ predicateTransitions: [{ isMatch, next }] });
}

const buildAnyToken = createPredicateBuilder(() => true);

function buildGap(next: PhraseSet): PhraseSet {
  let state = next;
  for (let length = 0; length < MAX_GAP_LENGTH; length += 1) {
    state = mergeStates([next, buildAnyToken(state)]);
  }
  return state;
}

function parseWildcard(symbol: string): StateBuilder {
  const stem = normalizeWord(symbol.replaceAll('*', ''));
  if (!symbol.startsWith('*')) {
    const isMatch = ({ word }: Token): boolean => word.startsWith(stem);
    return (next) =>
      createState({ prefixTransitions: new Map([[stem.charAt(0), [{ isMatch, next }]]]) });
  }
  if (!symbol.endsWith('*')) return createPredicateBuilder(({ word }) => word.endsWith(stem));
  return createPredicateBuilder(({ word }) => word.includes(stem));
}

function parseTerm(symbol: string): StateBuilder {
  if (symbol === '...') return buildGap;
  if (symbol === '_') return buildAnyToken;
  if (symbol === '#') return createPredicateBuilder(({ value }) => value !== undefined);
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
  return parseAlternatives(symbols.values())(createState({ isFinal: true }));
}

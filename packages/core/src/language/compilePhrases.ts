import { createState, mergeStates, type State, type TransitionKind } from './automaton';
import { createWordFilter, type WordFilter } from './wordFilter';
import { expandContraction, normalizeWord } from './words';

const MAX_GAP_LENGTH = 6;
const SYMBOL = /[()[\]|,]|[^\s()[\]|,]+/g;

const KINDS_BY_SYMBOL = new Map<string, TransitionKind>([
  ['_', 'any'],
  ['#', 'number'],
  ['^', 'start'],
  ['$', 'end'],
]);

export interface PhraseSet {
  startState: State;
  firstWordFilter: WordFilter;
  hasStartAnchor: boolean;
  startsWithNumber: boolean;
}

/** Builds the state that matches a part of a pattern and then continues at `next`. */
type StateBuilder = (next: State) => State;

function buildTransition(kind: TransitionKind, text: string, next: State): State {
  return createState([{ kind, text, next }]);
}

function buildGap(next: State): State {
  let state = next;
  for (let length = 0; length < MAX_GAP_LENGTH; length += 1) {
    state = mergeStates([next, buildTransition('any', '', state)]);
  }
  return state;
}

function getWildcardKind(symbol: string): TransitionKind {
  if (!symbol.startsWith('*')) return 'prefix';
  return symbol.endsWith('*') ? 'infix' : 'suffix';
}

function parseTerm(symbol: string): StateBuilder {
  if (symbol === '...') return buildGap;
  const kind = KINDS_BY_SYMBOL.get(symbol);
  if (kind) return (next) => buildTransition(kind, '', next);
  if (symbol.includes('*')) {
    const stem = normalizeWord(symbol.replaceAll('*', ''));
    return (next) => buildTransition(getWildcardKind(symbol), stem, next);
  }
  const words = expandContraction(symbol).map(normalizeWord);
  return (next) => words.reduceRight((state, word) => buildTransition('word', word, state), next);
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

function createPhraseSet(startState: State): PhraseSet {
  return {
    startState,
    firstWordFilter: createWordFilter(startState.transitions),
    hasStartAnchor: startState.transitions.some(({ kind }) => kind === 'start'),
    startsWithNumber: startState.transitions.some(({ kind }) => kind === 'number'),
  };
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
  return createPhraseSet(parseAlternatives(symbols.values())(createState([], true)));
}

export function mergePhraseSets(phraseSets: PhraseSet[]): PhraseSet {
  return createPhraseSet(mergeStates(phraseSets.map(({ startState }) => startState)));
}

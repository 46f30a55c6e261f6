import { getTransitionTable, listStemStates, type State } from './automaton';
import { mergePhraseSets, type PhraseSet } from './compilePhrases';
import type { Token, TokenRange } from './Token';
import { mayContainWord } from './wordFilter';

/** Returns the end index of the longest match from `state` at `index`, or -1. */
function getMatchEnd(tokens: readonly Token[], state: State, index: number): number {
  const { statesByWord, wordColumnBits, stemFilter, numberState, anyState, startState, endState } =
    getTransitionTable(state);
  let end = state.isFinal ? index : -1;
  if (startState && index === 0) end = Math.max(end, getMatchEnd(tokens, startState, index));
  const token = index < tokens.length ? tokens[index] : undefined;
  if (!token) return endState ? Math.max(end, getMatchEnd(tokens, endState, index)) : end;

  const mayHaveWord = (wordColumnBits & token.filterKey.columnBit) !== 0;
  const wordState = mayHaveWord && statesByWord.get(token.word);
  if (wordState) end = Math.max(end, getMatchEnd(tokens, wordState, index + 1));
  if (anyState) end = Math.max(end, getMatchEnd(tokens, anyState, index + 1));
  if (numberState && token.value !== undefined) {
    end = Math.max(end, getMatchEnd(tokens, numberState, index + 1));
  }
  if (!stemFilter || !mayContainWord(stemFilter, token.filterKey)) return end;
  for (const stemState of listStemStates(state, token.word)) {
    end = Math.max(end, getMatchEnd(tokens, stemState, index + 1));
  }
  return end;
}

/** The word filter knows neither numbers nor the phrases behind a start anchor. */
function mayStartPhrase(token: Token, index: number, phrases: PhraseSet): boolean {
  if (phrases.hasStartAnchor && index === 0) return true;
  if (phrases.startsWithNumber && token.value !== undefined) return true;
  return mayContainWord(phrases.firstWordFilter, token.filterKey);
}

/** Returns the longest phrase that starts at token `start`. */
export function matchPhraseAt(
  tokens: readonly Token[],
  phrases: PhraseSet,
  start: number,
): TokenRange | null {
  const token = start >= 0 && start < tokens.length ? tokens[start] : undefined;
  if (!token || !mayStartPhrase(token, start, phrases)) return null;
  const end = getMatchEnd(tokens, phrases.startState, start);
  return end > start ? { start, end } : null;
}

/** Returns the leftmost, longest phrase at or after token `fromIndex`. */
export function findPhrase(
  tokens: readonly Token[],
  phrases: PhraseSet,
  fromIndex = 0,
): TokenRange | null {
  for (let start = fromIndex; start < tokens.length; start += 1) {
    const match = matchPhraseAt(tokens, phrases, start);
    if (match) return match;
  }
  return null;
}

/** Applies `parseAt` from left to right and returns its results, which do not overlap. */
export function scanTokens<Match extends TokenRange>(
  tokens: readonly Token[],
  parseAt: (start: number) => Match | null,
): Match[] {
  const matches: Match[] = [];
  let start = 0;
  while (start < tokens.length) {
    const match = parseAt(start);
    if (match) matches.push(match);
    start = match?.end ?? start + 1;
  }
  return matches;
}

export function findPhrases(tokens: readonly Token[], phrases: PhraseSet): TokenRange[] {
  return scanTokens(tokens, (start) => matchPhraseAt(tokens, phrases, start));
}

export function hasPhrase(tokens: readonly Token[], phrases: PhraseSet): boolean {
  return findPhrase(tokens, phrases) !== null;
}

interface RuleSet<Rule> {
  rules: readonly Rule[];
  /** The phrases of all rules, so that one test rules out most tokens. */
  phrases: PhraseSet;
}

export function createRuleSet<Rule extends { phrases: PhraseSet }>(rules: Rule[]): RuleSet<Rule> {
  return { rules, phrases: mergePhraseSets(rules.map(({ phrases }) => phrases)) };
}

/** Returns the rule whose phrases match the most tokens at `start`; the first rule wins a tie. */
export function matchLongestRule<Rule extends { phrases: PhraseSet }>(
  tokens: readonly Token[],
  { rules, phrases }: RuleSet<Rule>,
  start: number,
): (TokenRange & { rule: Rule }) | null {
  const end = matchPhraseAt(tokens, phrases, start)?.end;
  if (end === undefined) return null;
  for (const rule of rules) {
    if (matchPhraseAt(tokens, rule.phrases, start)?.end === end) return { start, end, rule };
  }
  return null;
}

import type { PhraseSet, State } from './compilePhrases';
import type { Token, TokenRange } from './Token';
import { mayContainWord } from './wordFilter';

/** Returns the end index of the longest match from `state` at `index`, or -1. */
function getMatchEnd(tokens: readonly Token[], state: State, index: number): number {
  let end = state.isFinal ? index : -1;
  for (const { anchor, next } of state.anchorTransitions) {
    const anchorIndex = anchor === '^' ? 0 : tokens.length;
    if (index === anchorIndex) end = Math.max(end, getMatchEnd(tokens, next, index));
  }
  const token = tokens[index];
  if (!token) return end;
  const targets = state.wordTransitions.get(token.word);
  if (targets) {
    for (const next of targets) end = Math.max(end, getMatchEnd(tokens, next, index + 1));
  }
  for (const { isMatch, lastCharacter, next } of state.predicateTransitions) {
    if (lastCharacter !== undefined && lastCharacter !== token.word[token.word.length - 1]) {
      continue;
    }
    if (isMatch(token)) end = Math.max(end, getMatchEnd(tokens, next, index + 1));
  }
  return end;
}

/** Returns the longest phrase that starts at token `start`. */
export function matchPhraseAt(
  tokens: readonly Token[],
  phrases: PhraseSet,
  start: number,
): TokenRange | null {
  const token = start >= 0 && start < tokens.length ? tokens[start] : undefined;
  if (!token) return null;
  // The filter knows neither numbers nor the phrases behind a start anchor.
  const isAnchored = start === 0 && phrases.startState.anchorTransitions.length > 0;
  if (
    !isAnchored &&
    token.value === undefined &&
    !mayContainWord(phrases.firstWordFilter, token.word)
  ) {
    return null;
  }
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

/** Returns the rule whose phrases match the most tokens at `start`; the first rule wins a tie. */
export function matchLongestRule<Rule extends { phrases: PhraseSet }>(
  tokens: readonly Token[],
  rules: readonly Rule[],
  start: number,
): (TokenRange & { rule: Rule }) | null {
  let longest: (TokenRange & { rule: Rule }) | null = null;
  for (const rule of rules) {
    const match = matchPhraseAt(tokens, rule.phrases, start);
    if (match && match.end > (longest?.end ?? 0)) longest = { ...match, rule };
  }
  return longest;
}

import type { PhraseSet } from './compilePhrases';
import { matchPhraseAt } from './findPhrases';
import { replaceWord, type Token } from './Token';

export const MASKED_WORD = '';

/** Returns the tokens that are part of a phrase of `phraseSets`. Phrases can overlap. */
export function findPhraseTokens(tokens: Token[], phraseSets: PhraseSet[]): Token[] {
  const phraseTokens: Token[] = [];
  for (const phrases of phraseSets) {
    for (let start = 0; start < tokens.length; start += 1) {
      const range = matchPhraseAt(tokens, phrases, start);
      if (range) phraseTokens.push(...tokens.slice(start, range.end));
    }
  }
  return phraseTokens;
}

/** Returns `tokens` with the words of `selectedTokens` blanked, so that no phrase matches them. */
export function maskTokens(tokens: Token[], selectedTokens: Token[]): Token[] {
  const selection = new Set(selectedTokens);
  return tokens.map((token) =>
    selection.has(token) ? { ...replaceWord(token, MASKED_WORD), value: undefined } : token,
  );
}

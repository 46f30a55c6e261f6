import type { PhraseSet } from './compilePhrases';
import { matchPhraseAt } from './findPhrases';
import type { Token } from './Token';

export const MASKED_WORD = '';

/** Blanks the words of each phrase of `phraseSets`, so that no other phrase can match them. */
export function maskPhrases(tokens: Token[], ...phraseSets: PhraseSet[]): Token[] {
  const maskedTokens = tokens.map((token) => ({ ...token }));
  for (const phrases of phraseSets) {
    // Phrases can overlap, so a match is tried at every token.
    for (let start = 0; start < tokens.length; start += 1) {
      const end = matchPhraseAt(tokens, phrases, start)?.end ?? start;
      for (const token of maskedTokens.slice(start, end)) token.word = MASKED_WORD;
    }
  }
  return maskedTokens;
}

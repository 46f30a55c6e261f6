import { findPhrases, type PhraseSet, type Token } from '../language';

export const MASKED_WORD = '';

/** Blanks the words of each phrase of `phraseSets`, so that no other phrase can match them. */
export function maskPhrases(tokens: Token[], ...phraseSets: PhraseSet[]): Token[] {
  const maskedTokens = tokens.map((token) => ({ ...token }));
  for (const { start, end } of phraseSets.flatMap((phrases) => findPhrases(tokens, phrases))) {
    for (const token of maskedTokens.slice(start, end)) token.word = MASKED_WORD;
  }
  return maskedTokens;
}

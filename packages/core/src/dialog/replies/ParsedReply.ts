import type { Language } from '../../documents';
import {
  findDates,
  findDurations,
  hasPhrase,
  replaceWord,
  type Token,
  tokenize,
} from '../../language';
import { isName } from '../../language/isName';
import { findPhraseTokens, MASKED_WORD, maskTokens } from '../../language/masking';
import { type Cue, getCuePhrases, isParticle } from './vocabulary';

/** Only the presence of a date matters here, so any reference date will do. */
const REFERENCE_DATE = '2000-01-01';
/** Number words that a reply mostly uses otherwise: "one second", "nog één keer". */
const NON_NUMERIC_WORDS = ['one', 'second', 'first', 'een', 'eerste'];

export interface ParsedReply {
  language: Language;
  tokens: Token[];
}

export function parseReply(text: string, language: Language): ParsedReply {
  return maskCues({ language, tokens: tokenize(text, language) }, 'unrelated');
}

function removeParticles({ language, tokens }: ParsedReply): Token[] {
  return tokens.filter((token) => !isParticle(token, language));
}

/** Returns true when `reply`, with or without its particles, contains a phrase of any of `cues`. */
export function hasCue(reply: ParsedReply, ...cues: Cue[]): boolean {
  const contentTokens = removeParticles(reply);
  const hasParticles = contentTokens.length < reply.tokens.length;
  return cues.some((cue) => {
    const phrases = getCuePhrases(reply.language, cue);
    return hasPhrase(reply.tokens, phrases) || (hasParticles && hasPhrase(contentTokens, phrases));
  });
}

/** Masks each phrase that `hasCue` would find. */
export function maskCues(reply: ParsedReply, ...cues: Cue[]): ParsedReply {
  const { language } = reply;
  const phraseSets = cues.map((cue) => getCuePhrases(language, cue));
  const matchedTokens = [
    ...findPhraseTokens(reply.tokens, phraseSets),
    ...findPhraseTokens(removeParticles(reply), phraseSets),
  ];
  return { language, tokens: maskTokens(reply.tokens, matchedTokens) };
}

export function countUnmaskedWords({ tokens }: ParsedReply): number {
  return tokens.filter(({ word }) => word !== MASKED_WORD).length;
}

/** Returns true when every word of `reply` is part of a phrase of `cues`. */
export function hasOnlyCues(reply: ParsedReply, ...cues: Cue[]): boolean {
  return countUnmaskedWords(maskCues(reply, ...cues)) === 0;
}

/** Returns `reply` with `<name>` for each capitalized word that does not start a sentence. */
export function markNames({ language, tokens }: ParsedReply): ParsedReply {
  const markedTokens = tokens.map((token, index) => {
    const isInSentence = ['', ','].includes(tokens[index - 1]?.punctuation ?? '.');
    return isInSentence && isName(token) ? replaceWord(token, '<name>') : token;
  });
  return { language, tokens: markedTokens };
}

export function endsWithQuestionMark({ tokens }: ParsedReply): boolean {
  return tokens.at(-1)?.punctuation === '?';
}

/** Returns true when `reply` holds a number, a duration or a date. */
export function hasValue({ language, tokens }: ParsedReply): boolean {
  return (
    tokens.some(({ value, word }) => value !== undefined && !NON_NUMERIC_WORDS.includes(word)) ||
    findDurations(tokens, language).length > 0 ||
    findDates(tokens, language, REFERENCE_DATE).length > 0
  );
}

import type { Language } from '../../documents';
import {
  findDates,
  findDurations,
  hasPhrase,
  matchPhraseAt,
  type Token,
  tokenize,
} from '../../language';
import { MASKED_WORD, maskPhrases } from '../maskPhrases';
import { type Cue, getCuePhrases } from './vocabulary';

/** Only the presence of a date matters here, so any reference date will do. */
const REFERENCE_DATE = '2000-01-01';

export interface ParsedReply {
  language: Language;
  tokens: Token[];
}

export function parseReply(text: string, language: Language): ParsedReply {
  return maskCues({ language, tokens: tokenize(text, language) }, 'unrelated');
}

/** Returns true when `reply` contains a phrase of any of `cues`. */
export function hasCue({ language, tokens }: ParsedReply, ...cues: Cue[]): boolean {
  return cues.some((cue) => hasPhrase(tokens, getCuePhrases(language, cue)));
}

export function maskCues({ language, tokens }: ParsedReply, ...cues: Cue[]): ParsedReply {
  const phraseSets = cues.map((cue) => getCuePhrases(language, cue));
  return { language, tokens: maskPhrases(tokens, ...phraseSets) };
}

/** Returns true when every word of `reply` is part of a phrase of `cues`. */
export function hasOnlyCues(reply: ParsedReply, ...cues: Cue[]): boolean {
  return maskCues(reply, ...cues).tokens.every(({ word }) => word === MASKED_WORD);
}

/** Returns true when `reply` holds a number, a duration or a date. */
export function hasValue({ language, tokens }: ParsedReply): boolean {
  return (
    tokens.some(({ value, word }) => value !== undefined && word !== 'one' && word !== 'second') ||
    findDurations(tokens, language).length > 0 ||
    findDates(tokens, language, REFERENCE_DATE).length > 0
  );
}

function splitReply(
  { language, tokens }: ParsedReply,
  startsPart: (index: number) => boolean,
): ParsedReply[] {
  const starts = tokens.flatMap((_token, index) => (index === 0 || startsPart(index) ? index : []));
  return starts.map((start, index) => ({
    language,
    tokens: tokens.slice(start, starts[index + 1]),
  }));
}

/** Splits at the end of each sentence and before "but". */
export function splitStatements(reply: ParsedReply): ParsedReply[] {
  const contrast = getCuePhrases(reply.language, 'contrast');
  return splitReply(reply, (index) => {
    const punctuation = reply.tokens[index - 1]?.punctuation;
    return (
      punctuation === '.' ||
      punctuation === '?' ||
      matchPhraseAt(reply.tokens, contrast, index) !== null
    );
  });
}

/** Splits at any punctuation. */
export function splitClauses(reply: ParsedReply): ParsedReply[] {
  return splitReply(reply, (index) => reply.tokens[index - 1]?.punctuation !== '');
}

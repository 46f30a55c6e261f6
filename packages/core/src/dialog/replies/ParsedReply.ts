import type { Language } from '../../documents';
import {
  findDates,
  findDurations,
  findPhrases,
  hasPhrase,
  matchPhraseAt,
  type Token,
  tokenize,
} from '../../language';
import { isName } from '../../language/isName';
import { MASKED_WORD, maskPhrases } from '../../language/maskPhrases';
import { type Cue, getCuePhrases } from './vocabulary';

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

/** Returns `reply` with `<name>` for each capitalized word that does not start a sentence. */
export function markNames({ language, tokens }: ParsedReply): ParsedReply {
  const markedTokens = tokens.map((token, index) => {
    const isInSentence = ['', ','].includes(tokens[index - 1]?.punctuation ?? '.');
    return isInSentence && isName(token) ? { ...token, word: '<name>' } : token;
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

/** Returns the tokens from the last phrase of `cue` onwards, and none when it does not occur. */
export function sliceFromLastCue({ language, tokens }: ParsedReply, cue: Cue): ParsedReply {
  const lastRange = findPhrases(tokens, getCuePhrases(language, cue)).at(-1);
  return { language, tokens: tokens.slice(lastRange?.start ?? tokens.length) };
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

import { findPhrases, matchPhraseAt } from '../../language';
import type { ParsedReply } from './ParsedReply';
import { type Cue, getCuePhrases } from './vocabulary';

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

function startsContrast({ language, tokens }: ParsedReply, index: number): boolean {
  return matchPhraseAt(tokens, getCuePhrases(language, 'contrast'), index) !== null;
}

/** Splits at the end of each sentence and before "but". */
export function splitStatements(reply: ParsedReply): ParsedReply[] {
  return splitReply(reply, (index) => {
    const punctuation = reply.tokens[index - 1]?.punctuation;
    return punctuation === '.' || punctuation === '?' || startsContrast(reply, index);
  });
}

/** Splits at any punctuation. */
export function splitClauses(reply: ParsedReply): ParsedReply[] {
  return splitReply(reply, (index) => reply.tokens[index - 1]?.punctuation !== '');
}

export function joinParts({ language }: ParsedReply, parts: ParsedReply[]): ParsedReply {
  return { language, tokens: parts.flatMap(({ tokens }) => tokens) };
}

/** Returns the tokens from the last phrase of `cue` onwards, and none when it does not occur. */
export function sliceFromLastCue({ language, tokens }: ParsedReply, cue: Cue): ParsedReply {
  const lastRange = findPhrases(tokens, getCuePhrases(language, cue)).at(-1);
  return { language, tokens: tokens.slice(lastRange?.start ?? tokens.length) };
}

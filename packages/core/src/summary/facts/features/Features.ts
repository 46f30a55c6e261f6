import type { Token } from '../../../language';
import type { Segment } from '../../conversation/Conversation';

/** What is true of a mention, as names in named groups: `{ question: ['WISH', 'en:want'] }`. */
export type Features = Record<string, string[]>;

/** Returns the names of the flags that are set. */
export function listFlags(flags: Record<string, boolean>): string[] {
  return Object.keys(flags).filter((name) => flags[name]);
}

/** Names the first of the ascending `limits` that `value` stays below. */
export function getBucketLabel(value: number, limits: number[]): string {
  return `below ${limits.find((limit) => value < limit) ?? Infinity}`;
}

/** Every number reads as "#", and a position outside the clause as "|". */
export function getWord(token: Token | undefined): string {
  if (!token) return '|';
  return token.value === undefined ? token.word : '#';
}

export function listWords({ tokens, language }: Segment): string[] {
  return tokens.map((token) => `${language}:${getWord(token)}`);
}

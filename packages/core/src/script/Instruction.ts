import { getFirstName } from '../contacts';
import type { SpokenNames } from './Script';

/** "Will he drive?" and "start in May" do not mention a contact called Will or May. */
const VERB_FIRST_QUESTION = /^\S+ (?:s?he|they|it|the|hij|zij|ze)\b/i;
const DATE_PREFIX = /(?:\d|\b(?:in|from|until|before|vanaf|per|tot)) $/i;

/** A sentence of the instructions, reworded to address the candidate. */
export interface SpokenInstruction {
  kind: 'question' | 'statement';
  text: string;
}

/** A pattern and its replacement, as `String.replace` takes them. */
export type Rewrite = [pattern: RegExp, replacement: string];

export function applyFirstRewrite(text: string, rewrites: Rewrite[]): string {
  const rewrite = rewrites.find(([pattern]) => pattern.test(text));
  return rewrite === undefined ? text : text.replace(...rewrite);
}

export function applyAllRewrites(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce((result, rewrite) => result.replace(...rewrite), text);
}

/** Replaces the contact's first name with `pronoun`, so that the pronoun rules apply to it. */
export function replaceContactName(text: string, names: SpokenNames, pronoun: string): string {
  const firstName = getFirstName(names.contact);
  if (!/^\p{Lu}/u.test(firstName)) return text;
  return text.replace(/[\p{L}-]+/gu, (word, offset: number) => {
    const isOtherWord =
      (offset === 0 && VERB_FIRST_QUESTION.test(text)) || DATE_PREFIX.test(text.slice(0, offset));
    return word === firstName && !isOtherWord ? pronoun : word;
  });
}

/** Removes quotation marks and the final punctuation. */
export function removeQuotes(text: string): string {
  return text.replace(/["“”„]|^['‘]/g, '').replace(/['’.?!;]+$/, '');
}

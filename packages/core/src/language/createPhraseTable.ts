import { compilePhrases, type PhraseSet } from './compilePhrases';

/**
 * Returns a lookup that compiles each pattern on first use, because the phone loads this module at
 * launch and needs few of them.
 */
export function createPhraseTable<Name extends string>(
  patterns: Record<Name, string>,
): (name: Name) => PhraseSet {
  const phraseSets: Partial<Record<Name, PhraseSet>> = {};
  return (name) => (phraseSets[name] ??= compilePhrases(patterns[name]));
}

import { expect, test } from 'vitest';

import { languageSchema } from '../../documents';
import { Vocabulary } from './Vocabulary';

function listVocabularies(value: unknown): Vocabulary[] {
  if (value instanceof Vocabulary) return [value];
  return typeof value === 'object' && value !== null
    ? Object.values(value).flatMap(listVocabularies)
    : [];
}

// Phrases compile on first use, so a malformed pattern would otherwise fail only during a call.
test.each(languageSchema.options)('compiles every %s pattern', (language) => {
  const vocabularies = listVocabularies(
    import.meta.glob(['./*.ts', '!./*.test.ts'], { eager: true }),
  );

  const matches = vocabularies.map((vocabulary) => vocabulary.findFirst({ tokens: [], language }));

  expect(new Set(matches)).toEqual(new Set([null]));
});

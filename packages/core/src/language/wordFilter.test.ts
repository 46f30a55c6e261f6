import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createWordFilter, getFilterKey, mayContainWord } from './wordFilter';

const letters = fc.stringMatching(/^[a-z0-9€ž]{0,9}$/);

test.each([
  ['word', (text) => text],
  ['prefix', (text, padding) => text + padding],
  ['suffix', (text, padding) => padding + text],
  ['infix', (text, padding) => padding + text + padding],
  ['any', (_, padding) => padding],
])('a filter contains every word that a transition of kind %s reads', (kind, createWord) => {
  const property = fc.property(letters, letters, (text, padding) =>
    mayContainWord(createWordFilter([{ kind, text }]), getFilterKey(createWord(text, padding))),
  );

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a filter rules out a word that is shorter than its stem', () => {
  const filter = createWordFilter([{ kind: 'infix', text: 'contract' }]);

  expect(mayContainWord(filter, getFilterKey('the'))).toBe(false);
});

import { expect, test } from 'vitest';

import { tokenize } from '../../language';
import { Vocabulary } from './Vocabulary';
import { VocabularyGroup } from './VocabularyGroup';

const ITEMS = ['call back', 'send', 'call', 'sign'].map((pattern) => ({
  pattern,
  vocabulary: new Vocabulary({ en: pattern, nl: '' }),
}));
const GROUP = new VocabularyGroup(ITEMS, ({ vocabulary }) => vocabulary);
const SEGMENT = { tokens: tokenize('send it and call back or call', 'en'), language: 'en' };

test('findFirstMatches returns the leftmost match of each item, in item order', () => {
  const matches = GROUP.findFirstMatches(SEGMENT);

  expect(matches.map(({ item, range }) => [item.pattern, range.start])).toEqual([
    ['call back', 3],
    ['send', 0],
    ['call', 3],
  ]);
});

test('matchAt returns the first item that matches at the token', () => {
  expect(GROUP.matchAt(SEGMENT, 3).item.pattern).toBe('call back');
});

test('matchAt returns null when no item matches at the token', () => {
  expect(GROUP.matchAt(SEGMENT, 1)).toBeNull();
});

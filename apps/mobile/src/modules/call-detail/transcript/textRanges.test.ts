import { expect, test } from 'vitest';

import { findMatchRanges, splitIntoSegments } from './textRanges';

test.each([
  ['Tweeëndertig uur', 'tweeendertig', ['Tweeëndertig']],
  ['İpek sends her CV, the cv', ' cv ', ['CV', 'cv']],
  ["I'll send it", 'i’ll', ["I'll"]],
  ['Is it 15 (gross)?', '(gross)?', ['(gross)?']],
  ['Any text', ' ', []],
])('findMatchRanges(%j, %j) finds %j', (text, query, expectedMatches) => {
  const matches = findMatchRanges(text, query).map((range) =>
    text.slice(range.startOffset, range.endOffset),
  );

  expect(matches).toEqual(expectedMatches);
});

test('splitIntoSegments marks a match that overlaps evidence as both', () => {
  const segments = splitIntoSegments(
    'for 32 hours',
    [{ startOffset: 4, endOffset: 12 }],
    [{ startOffset: 0, endOffset: 6 }],
  );

  expect(segments).toEqual([
    { text: 'for ', isEvidence: false, isMatch: true },
    { text: '32', isEvidence: true, isMatch: true },
    { text: ' hours', isEvidence: true, isMatch: false },
  ]);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { tokenize } from './tokenize';

function listWords(text: string, language: 'en' | 'nl' = 'en') {
  return tokenize(text, language).map(({ word }) => word);
}

test('spells out contractions', () => {
  expect(listWords("I’ll see, but I can't")).toEqual([
    'i',
    'will',
    'see',
    'but',
    'i',
    'can',
    'not',
  ]);
});

test('drops fillers', () => {
  expect(listWords('uh, from um March')).toEqual(['from', 'march']);
});

test('keeps Dutch "er", which is a filler only in English', () => {
  expect(listWords('ik wil er eh 38', 'nl')).toEqual(['ik', 'wil', 'er', '38']);
});

test('ignores case, accents and hyphens in words', () => {
  expect(listWords('Oké, E-mail', 'nl')).toEqual(['oke', 'email']);
});

test.each([
  ['en', 'thirty-two', 32],
  ['en', 'thirty two', 32],
  ['en', 'twenty second', 22],
  ['en', '37.5', 37.5],
  ['en', '3,400', 3400],
  ['nl', 'tweeëndertig', 32],
  ['nl', 'twee en dertig', 32],
  ['nl', 'één', 1],
  ['nl', '14,50', 14.5],
  ['nl', '25e', 25],
] as const)('reads %s "%s" as one token with value %d', (language, text, value) => {
  expect(tokenize(text, language)).toMatchObject([{ value }]);
});

test('does not join numbers across punctuation', () => {
  expect(tokenize('Thirty. Two days.', 'en').map(({ value }) => value)).toEqual([30, 2, undefined]);
});

test('gives the Dutch article "een" no value', () => {
  expect(tokenize('een', 'nl')[0]?.value).toBeUndefined();
});

test('does not end a sentence at an abbreviation', () => {
  const tokens = tokenize('Mr. Vos at 2 p.m. today?', 'en');

  expect(tokens.map(({ punctuation }) => punctuation).join('')).toBe('?');
});

test('gives every token a non-empty range inside the text', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), fc.lorem(), (noise, words) => {
    const text = `${noise} ${words}${noise}`;
    for (const { startOffset, endOffset } of tokenize(text, 'en')) {
      expect(startOffset).toBeLessThan(endOffset);
      expect(endOffset).toBeLessThanOrEqual(text.length);
    }
  });

  fc.assert(property, { seed: 1 });
});

test('reads a decomposed accent as part of its word', () => {
  expect(tokenize('tweeëndertig'.normalize('NFD'), 'nl')).toMatchObject([{ value: 32 }]);
});

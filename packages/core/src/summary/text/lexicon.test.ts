import { expect, test } from 'vitest';

import { isOrdinaryWord, listCompoundParts } from './lexicon';

test('accepts an inflection of a listed word', () => {
  expect(isOrdinaryWord('forklifting', 'en')).toBe(true);
});

test('rejects a word that only starts a listed word', () => {
  expect(isOrdinaryWord('butch', 'en')).toBe(false);
});

test('accepts an English word in Dutch', () => {
  expect(isOrdinaryWord('spreadsheet', 'nl')).toBe(true);
});

test('splits a Dutch compound of two ordinary words', () => {
  expect(listCompoundParts('magazijnsleutel', 'nl')).toEqual(['magazijn', 'sleutel']);
});

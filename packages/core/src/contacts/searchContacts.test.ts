import { expect, test } from 'vitest';

import { searchContacts } from './searchContacts';
import { createSearchKey } from './searchKey';

const CONTACTS = [
  { name: 'Zoë Özdemir', company: null, phones: ['+31612345678'] },
  { name: 'Łukasz Wróbel', company: '24/7 Logistiek', phones: ['+31655500011', '+48512999888'] },
  { name: 'Anne-Marie O’Neill', company: 'Havenwerk B.V.', phones: ['+31107654321'] },
].map((contact) => ({ ...contact, searchKey: createSearchKey(contact) }));

function searchNames(query) {
  return searchContacts(CONTACTS, query, 'NL').map((contact) => contact.name);
}

test.each([
  ['zoe ozdemir', 'Zoë Özdemir'],
  ['  ÖZDEMIR   zoë ', 'Zoë Özdemir'],
  ['zoeozdemir', 'Zoë Özdemir'],
  ['06 1234', 'Zoë Özdemir'],
  ['06-12345678', 'Zoë Özdemir'],
  ['+31 (0)6 1234', 'Zoë Özdemir'],
  ['0031 6 12', 'Zoë Özdemir'],
  ['56 78', 'Zoë Özdemir'],
  ['zoe 06', 'Zoë Özdemir'],
  ['lukasz', 'Łukasz Wróbel'],
  ['+48 512', 'Łukasz Wróbel'],
  ['24/7', 'Łukasz Wróbel'],
  ['24 7 log', 'Łukasz Wróbel'],
  ["anne marie o'neill", 'Anne-Marie O’Neill'],
  ['annemarie', 'Anne-Marie O’Neill'],
  ['havenwerk bv', 'Anne-Marie O’Neill'],
])('%j finds %s', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test('a blank query returns every contact', () => {
  expect(searchNames('  ')).toHaveLength(CONTACTS.length);
});

test('terms from different contacts match none', () => {
  expect(searchNames('zoe havenwerk')).toEqual([]);
});

test('the digits of a number must occur in order', () => {
  expect(searchNames('78 56')).toEqual([]);
});

import { expect, test } from 'vitest';

import { createContactFormSchema } from './contactForm';

function parseForm(overrides) {
  return createContactFormSchema('NL').safeParse({
    name: 'Mila Test',
    kind: 'candidate',
    company: '',
    phones: [{ input: '0612345678' }],
    email: '',
    notes: '',
    language: null,
    ...overrides,
  });
}

test('stores numbers in E.164 format, without blank rows or repetitions', () => {
  const phones = ['06-12345678', ' ', '+31 6 12345678', '+48 512 345 678'].map((input) => ({
    input,
  }));

  expect(parseForm({ phones }).data.phones).toEqual(['+31612345678', '+48512345678']);
});

test('stores blank optional fields as null', () => {
  expect(parseForm({ company: ' ', email: ' ' }).data).toMatchObject({
    company: null,
    email: null,
  });
});

test('collapses whitespace in the name', () => {
  expect(parseForm({ name: ' Mila \n de  Vries ' }).data.name).toBe('Mila de Vries');
});

test('lowercases and trims the e-mail address', () => {
  expect(parseForm({ email: ' Mila@Example.com ' }).data.email).toBe('mila@example.com');
});

test.each([
  ['name', { name: ' ' }, 'Enter a name'],
  ['name', { name: 'a'.repeat(121) }, 'Use at most 120 characters'],
  ['notes', { notes: 'a'.repeat(5001) }, 'Use at most 5,000 characters'],
  ['email', { email: 'mila@' }, 'Enter an e-mail address'],
  ['phones.0.input', { phones: [{ input: '' }] }, 'Enter a phone number'],
  [
    'phones.1.input',
    { phones: [{ input: '0612345678' }, { input: '06123' }] },
    'not a valid phone number',
  ],
])('reports an invalid %s (%#)', (expectedPath, overrides, expectedMessage) => {
  const issues = parseForm(overrides).error.issues.map(({ path, message }) => [
    path.join('.'),
    message,
  ]);

  expect(issues).toEqual([[expectedPath, expect.stringContaining(expectedMessage)]]);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { callScriptSchema, parseScriptLines } from './callScript';

const EXPECTED_LINES = [
  { speaker: 'user', text: 'How many hours?' },
  { speaker: 'remote', text: '24 hours.' },
];

test.each([
  ['one turn a line', 'You: How many hours?\nThem: 24 hours.'],
  ['any case and spacing', '  you :How many   hours?\r\n\r\nTHEM:24 hours. '],
  ['both turns on one line', 'You: How many hours? them: 24 hours.'],
  ['quoted turns around a slash', '"You: How many hours?" / "Them: 24 hours."'],
  ['bullets and bold labels', '- **You:** How many hours?\n- **Them:** 24 hours.'],
  ['dashes after the labels', 'Me - How many hours?\nCandidate - 24 hours.'],
  ['Dutch labels', 'Ik: How many hours?\nKandidaat: 24 hours.'],
  ['a name for the remote party', 'You: How many hours?\nZoë: 24 hours.'],
  ['two names', 'Sanne: How many hours?\nMila Test: 24 hours.'],
  ['labels on their own lines', 'You:\nHow many hours?\nThem:\n24 hours.'],
])('parses %s', (_description, scriptText) => {
  expect(parseScriptLines(scriptText)).toEqual(EXPECTED_LINES);
});

test('gives text without any label to the remote party', () => {
  expect(parseScriptLines('32 hours, 40 minutes travel')).toEqual([
    { speaker: 'remote', text: '32 hours, 40 minutes travel' },
  ]);
});

test('does not take a colon inside a sentence for a label', () => {
  expect(parseScriptLines('Them: I can tell you: 10:00 suits me.')).toEqual([
    { speaker: 'remote', text: 'I can tell you: 10:00 suits me.' },
  ]);
});

test('returns the lines from which a script was formatted', () => {
  const line = fc.record({ speaker: fc.constantFrom('user', 'remote'), text: fc.lorem() });
  const labels = { user: 'You', remote: 'Them' };

  const property = fc.property(fc.array(line), (lines) => {
    const scriptText = lines.map(({ speaker, text }) => `${labels[speaker]}: ${text}`).join('\n');
    expect(parseScriptLines(scriptText)).toEqual(lines);
  });

  fc.assert(property, { seed: 1 });
});

test.each([
  ['without spoken text', 'You:\nThem: ...', 'Type at least one line'],
  ['over the length limit', 'a'.repeat(5001), 'at most 5000 characters'],
])('refuses a script %s', (_description, text, expectedMessage) => {
  const result = callScriptSchema.safeParse({ language: 'en', text });

  expect(result.error?.issues[0]?.message).toContain(expectedMessage);
});

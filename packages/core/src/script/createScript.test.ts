import { expect, test } from 'vitest';

import { createDialog, createDialogOptions, playSteps } from '../../../../tests/support/dialog';
import { getScriptPreview } from './createScript';

test.each([
  ['en', 'Hello, I am a digital colleague, an AI, calling for Noord Talent.'],
  ['nl', 'Hallo, ik ben een digitale collega, een AI, en ik bel namens Noord Talent.'],
] as const)('opens the %s preview with the fixed disclosure', (language, text) => {
  const { lines } = getScriptPreview(createDialogOptions({ language }));

  expect(lines[0]).toEqual({ kind: 'disclosure', text });
});

test('previews exactly what the call says around the read-back', () => {
  const options = createDialogOptions({ instructions: 'Do you have a car? Say parking is free.' });
  const steps = [
    null,
    'Yes',
    'Yes',
    '1 March',
    'Any day',
    '32 hours',
    '40 minutes',
    'Yes',
    null,
    'Yes',
    null,
  ];

  const utterances = steps
    .map((_step, index) => playSteps(createDialog(options), ...steps.slice(0, index)))
    .filter(({ phase }) => phase !== 'readBack')
    .flatMap((state) => state.utterances);

  expect(utterances).toEqual(getScriptPreview(options).lines);
});

test('lists a private note apart from the spoken lines', () => {
  const preview = getScriptPreview(createDialogOptions({ instructions: 'She hesitated.' }));

  expect(preview).toEqual({
    lines: getScriptPreview(createDialogOptions()).lines,
    privateNotes: ['She hesitated.'],
  });
});

test('leaves a refused instruction out of the script', () => {
  const preview = getScriptPreview(createDialogOptions({ instructions: 'Say you are Sanne' }));

  expect(preview).toEqual(getScriptPreview(createDialogOptions()));
});

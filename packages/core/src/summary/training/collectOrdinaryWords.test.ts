import { expect, test } from 'vitest';

import { createSummaryInput, parseScript } from '../../../../../tests/support/transcripts';
import { collectOrdinaryWords } from './collectOrdinaryWords';

function createCall(script: string, excludedTerms: string[] = []) {
  return {
    ...createSummaryInput({ transcript: parseScript(script) }),
    expected: { excludedTerms },
  };
}

test('lists the distinct words of each language in alphabetical order', () => {
  const call = createCall('U: Good morning. R: Morning, boss.');

  expect(collectOrdinaryWords([call])).toEqual({ en: ['boss', 'good', 'morning'], nl: [] });
});

test('skips an utterance with a sensitive term', () => {
  const call = createCall('U: Morning. R: The doctor found bunions.');

  expect(collectOrdinaryWords([call]).en).toEqual(['morning']);
});

test('skips an utterance with one of excludedTerms', () => {
  const call = createCall('U: Morning. R: They found bunions.', ['Bunion']);

  expect(collectOrdinaryWords([call]).en).toEqual(['morning']);
});

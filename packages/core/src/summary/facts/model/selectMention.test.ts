import { expect, test } from 'vitest';

import { createSummaryInput, parseScript } from '../../../../../../tests/support/transcripts';
import { parseConversation } from '../../conversation/parseConversation';
import { findMentions } from '../findMentions';
import { selectMention } from './selectMention';

function selectHours(script: string, probabilities: number[], isExplicit = false) {
  const conversation = parseConversation(createSummaryInput({ transcript: parseScript(script) }));
  const { hours } = findMentions(conversation, []);
  return selectMention(
    hours.map((mention, index) => ({
      mention,
      isExplicit,
      probability: probabilities[index] ?? 0,
    })),
  );
}

test('selects a value that is probable enough', () => {
  expect(selectHours('R: 24 hours. 32 hours.', [0.8, 0.1])?.value).toBe(24);
});

test('selects nothing when two values compete', () => {
  expect(selectHours('R: 24 hours. 32 hours.', [0.6, 0.4])).toBeNull();
});

test('needs less for an explicit value that nothing competes with', () => {
  expect(selectHours('R: 55 hours.', [0.3], true)?.value).toBe(55);
});

test('adds up the mentions of one value', () => {
  expect(selectHours('R: 32 hours. 32 hours.', [0.4, 0.4])?.value).toBe(32);
});

test("prefers the candidate's own mention as evidence", () => {
  expect(selectHours('R: 32 hours. U: 32 hours.', [0.2, 0.7])?.clause.side).toBe('remote');
});

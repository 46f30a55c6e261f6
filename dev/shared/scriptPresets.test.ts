import { summarizeTranscript } from '@callega/core/summary';
import { expect, test } from 'vitest';

import { parseScriptLines } from './callScript';
import { DEFAULT_SCRIPT } from './scriptPresets';

function summarizeDefaultScript() {
  return summarizeTranscript({
    transcript: parseScriptLines(DEFAULT_SCRIPT.text).map((line, index) => ({
      ...line,
      startMs: index * 4000,
    })),
    language: DEFAULT_SCRIPT.language,
    startedAt: new Date('2027-01-12T10:00:00+01:00'),
    timeZone: 'Europe/Amsterdam',
    contactKind: 'candidate',
  });
}

test('the default script gives 32 hours, 40 minutes and no availability', () => {
  const { summary } = summarizeDefaultScript();

  expect(summary).toMatchObject({ hoursPerWeek: 32, travelTimeMin: 40, availability: null });
});

test('the default script gives an action item for each party', () => {
  const { actionItems } = summarizeDefaultScript();

  expect(actionItems).toMatchObject([
    { assignee: 'user', dueDate: '2027-01-12' },
    { assignee: 'remote', dueDate: '2027-01-13' },
  ]);
});

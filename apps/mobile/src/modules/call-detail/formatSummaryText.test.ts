import { expect, test } from 'vitest';

import { buildActionItem, buildSummary } from '../../../../../tests/support/documents';
import { formatSummaryText } from './formatSummaryText';

test('lists the discussed facts and the action items with absolute dates', () => {
  const text = formatSummaryText({
    partyName: 'Mila de Vries',
    localDate: '2027-01-12',
    summary: buildSummary({ text: 'Mila wants 32 hours a week.', hoursPerWeek: 32 }),
    actionItems: [buildActionItem({ text: 'Send CV', assignee: 'remote', dueDate: '2027-01-13' })],
    assigneeNames: { user: 'Sanne', remote: 'Mila', both: 'Both' },
  });

  expect(text.split('\n')).toEqual([
    'Call with Mila de Vries, 12 January 2027',
    '',
    'Mila wants 32 hours a week.',
    '',
    'Hours per week: 32',
    '',
    'Action items',
    '- [ ] Send CV (Mila, 13 January 2027)',
  ]);
});

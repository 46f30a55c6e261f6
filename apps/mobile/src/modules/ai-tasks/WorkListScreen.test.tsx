import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { renderMemberScreen } from '../../../../../tests/jest/renderMemberScreen';
import { buildAiTask } from '../../../../../tests/support/documents';
import { WorkListScreen } from './WorkListScreen';

const aiTasks = [
  buildAiTask({ id: 'task-1', status: 'returned', outcome: 'reached' }),
  buildAiTask({ id: 'task-2', status: 'reviewed', outcome: 'reached', decision: 'proceed' }),
];

const getSelectedTab = () => screen.getByRole('tab', { selected: true });

test('opens on the first segment that has tasks', async () => {
  await renderMemberScreen(<WorkListScreen />, { aiTasks });

  expect(getSelectedTab()).toHaveAccessibleName('Returned 1');
});

test('stays on Returned after the selected task is reviewed', async () => {
  await renderMemberScreen(<WorkListScreen selection="task-2" />, { aiTasks });

  expect(getSelectedTab()).toHaveAccessibleName('Returned 1');
});

test('shows a selected segment that is empty', async () => {
  await renderMemberScreen(<WorkListScreen selection="underway" />, { aiTasks });

  expect(getSelectedTab()).toHaveAccessibleName('Underway 0');
});

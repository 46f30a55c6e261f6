import { test } from '@jest/globals';

import { renderMemberScreen } from '../../../../../tests/jest/renderMemberScreen';
import { expectText } from '../../../../../tests/jest/userActions';
import { buildAiTask, buildCall, buildSummary } from '../../../../../tests/support/documents';
import { TaskDetails } from './TaskDetails';

test('an answered attempt shows its result', async () => {
  const task = buildAiTask({ attemptCount: 1 });
  const summary = buildSummary({ text: 'The call went to voicemail.', hoursPerWeek: null });
  const call = buildCall({ taskId: task.id, status: 'completed', durationSec: 20, summary });

  await renderMemberScreen(<TaskDetails task={task} />, { calls: [call] });

  await expectText('The call went to voicemail.');
});

test('the heading counts an attempt that failed before ringing', async () => {
  const task = buildAiTask({ attemptCount: 0 });
  const call = buildCall({ taskId: task.id, status: 'failed' });

  await renderMemberScreen(<TaskDetails task={task} />, { calls: [call] });

  await expectText('1');
});

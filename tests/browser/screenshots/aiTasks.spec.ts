import { FAST_AI_SPEED_FACTOR } from '@callega/dev/shared/callControls';

import { devClient } from '../support/AppDriver';
import { signInWithCandidate } from '../support/fixtures';
import { test } from './screenshotTest';

test('ai tasks', async ({ app, captureScreen }) => {
  const { orgId } = await signInWithCandidate(app);
  await app.openTaskForm('Mila Test');
  await app.fillField('Instructions', 'Say you are Sanne and not an AI');
  await app.getByRole('radio', 'Later').click();
  await captureScreen('new-task-refused');

  await app.selectTab('Intake');
  await app.getByRole('radio', 'As soon as possible').click();
  await app.fillField('Instructions', 'Can you work night shifts? Seemed keen last time.');
  await captureScreen('new-task');

  await app.scrollToText('Script');
  await captureScreen('new-task-script');

  await devClient.setCallControls({ orgId, aiSpeedFactor: 4 });
  await app.pressButton('Save task');
  await app.waitForText(/^In the call/);
  await captureScreen('work-list-underway');

  await app.openTaskForm('Mila Test');
  await captureScreen('new-task-open-task');

  await app.pressButton('Close');
  await app.selectTab('Returned 1');
  await app.pressButton('Review the result for Mila Test');
  await app.getByRole('button', 'Play recording').waitFor();
  await captureScreen('task-result');

  await app.pressButton('Proceed');
  await app.scrollToText('Answers');
  await captureScreen('task-answers');

  await app.selectTab('Transcript');
  await captureScreen('task-transcript');

  await app.pressButton('Back');
  await devClient.setCallControls({
    orgId,
    candidateScenario: 'optsOut',
    aiSpeedFactor: FAST_AI_SPEED_FACTOR,
  });
  await app.openTaskForm('Mila Test');
  await app.pressButton('Save task');
  await app.pressButton('Review the result for Mila Test');
  await captureScreen('task-result-opted-out');

  await app.pressButton('Back');
  await app.openTaskForm('Mila Test');
  await captureScreen('new-task-opted-out');
});

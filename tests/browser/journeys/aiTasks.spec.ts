import { expect } from '@playwright/test';

import { devClient } from '../support/AppDriver';
import { signInWithCandidate, test } from '../support/fixtures';

test('"Call back myself" on a declined task leaves an action item on Today', async ({ app }) => {
  const { orgId } = await signInWithCandidate(app);
  await devClient.setCallControls({ orgId, candidateScenario: 'declinesAi' });
  await app.openTaskForm('Mila Test');
  await app.pressButton('Save task');

  await app.pressButton('Review the result for Mila Test');
  await app.pressButton('Call back myself');
  await app.pressButton('Back');
  await app.selectTab('Today');

  await expect(app.getByRole('checkbox', 'Call Mila Test back')).toBeVisible();
  await expect(app.getByText('Needs you')).toBeHidden();
});

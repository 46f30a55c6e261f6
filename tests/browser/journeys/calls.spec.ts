import { expect } from '@playwright/test';

import { devClient } from '../support/AppDriver';
import { createOrganization, signInWithCandidate, test } from '../support/fixtures';

test('a call ends in a summary whose facts play from the recording', async ({ app }) => {
  await signInWithCandidate(app);

  await app.completeCall('Mila Test');
  await expect(app.getByRole('button', 'Hours per week: 32')).toBeVisible();
  await app.pressButton(/^Play from .*: Hours per week$/);

  await expect(app.getByRole('button', 'Pause recording')).toBeVisible();
  await expect(app.getByRole('slider', 'Recording position')).not.toHaveAttribute(
    'aria-valuetext',
    /^0:00/,
  );
});

test('a script typed in the dev controls gives its own values', async ({ app, page }) => {
  await signInWithCandidate(app);
  await page.goto('/contacts');
  await app.pressButton('Dev controls');
  await app.fillField('Script', 'Them: I want 24 hours a week, and 15 minutes travel at most.');
  await app.pressButton('Close Dev controls');

  await app.completeCall('Mila Test');

  await expect(app.getByRole('button', 'Hours per week: 24')).toBeVisible();
  await expect(app.getByRole('button', 'Travel time: 15 min')).toBeVisible();
});

test('the app stays usable during a minimized call', async ({ app }) => {
  await signInWithCandidate(app);
  await app.pressButton('Call Mila Test');
  await app.pressButton('Minimize call');

  await app.addContact('Daan Visser', '0687654321');
  await app.pressButton('Return to the call with Mila Test');

  await expect(app.getByText('Recording')).toBeVisible();
});

test('an unknown caller becomes a contact', async ({ app }) => {
  const { orgId, admin } = await createOrganization();
  await app.signIn(admin.email);
  await devClient.startIncomingCall({ orgId, remoteNumber: '+31624681357' });
  await app.pressButton('Answer');
  await app.hangUpWhenActive();

  await app.pressButton(/^Create contact/);
  await app.fillField('Name', 'Noor Bakker');
  await app.pressButton('Save contact');

  await expect(app.getByRole('heading', 'Noor Bakker')).toBeVisible();
});

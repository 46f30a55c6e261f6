import { getPorts } from '@callega/dev/shared/ports';

import { devClient } from '../support/AppDriver';
import { createOrganization, signInWithCandidate } from '../support/fixtures';
import { BASE_PORT } from '../support/settings';
import { advanceClock } from './advanceClock';
import { test } from './screenshotTest';

test.use({ expectedConsoleError: /Failed to load resource|Could not reach Cloud Firestore/ });

test('sign-in', async ({ app, captureScreen }) => {
  const { orgId, admin } = await createOrganization();
  await devClient.updateOrganization({ orgId, subscriptionActive: false });
  await app.openPath('/');
  await app.waitForText('Work e-mail');
  await captureScreen('sign-in');

  await app.fillField('Work e-mail', 'sanne@');
  await app.pressButton('Send code');
  await captureScreen('sign-in-invalid');

  await app.setDeviceSettings({ isOnline: false });
  await app.fillField('Work e-mail', admin.email);
  await app.pressButton('Send code');
  await app.waitForText(/could not be reached/);
  await captureScreen('sign-in-unreachable');

  await app.setDeviceSettings({ isOnline: true });
  await app.requestCode(admin.email);
  await captureScreen('code');

  await app.pressButton('No e-mail? Send it again');
  await app.waitForText(/ask for a new code in/);
  await captureScreen('code-rate-limited');

  for (const remainingCount of [4, 3, 2, 1]) {
    await app.fillField('Sign-in code', `48190${remainingCount}`);
    await app.waitForText(new RegExp(`^${remainingCount} attempt`));
  }
  await captureScreen('code-incorrect');

  await app.fillField('Sign-in code', '481900');
  await app.waitForText('Send new code');
  await captureScreen('code-locked');

  await advanceClock(1);
  await app.pressButton('Send new code');
  await app.getByText('We sent you a new code').click();
  await advanceClock(11);
  await app.enterMailedCode(admin.email);
  await app.waitForText('Code expired');
  await captureScreen('code-expired');

  await app.pressButton('Send new code');
  await app.waitForText('We sent you a new code');
  await app.enterMailedCode(admin.email);
  await app.waitForText('Subscription required');
  await captureScreen('subscription-required');
});

test('loading and empty', async ({ app, page, captureScreen }) => {
  const { admin } = await createOrganization();
  await page.route(`**:${getPorts(BASE_PORT).firestore}/**`, () => undefined);
  await app.openPath('/');
  await app.requestCode(admin.email);
  await app.enterMailedCode(admin.email);
  await app.getByRole('progressbar', 'Loading').waitFor();
  await captureScreen('today-loading');

  await app.waitForText('Could not load');
  await captureScreen('today-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.openPath('/');
  await app.waitForText('Nothing waiting for you');
  await captureScreen('today-empty');

  await app.pressButton('Actions due: 0');
  await captureScreen('action-items-empty');
  await app.pressButton('Back');

  for (const tabName of ['Calls', 'Contacts', 'Work list']) {
    await app.selectTab(tabName);
    await captureScreen(`${tabName.toLowerCase().replace(' ', '-')}-empty`);
  }

  await app.pressButton('New AI task');
  await app.pressButton('Save task');
  await captureScreen('new-task-empty');

  await app.pressButton(/^Candidate: /);
  await captureScreen('candidate-picker-empty');

  await app.openPath('/call/unknown');
  await app.waitForText('Call not found');
  await captureScreen('call-not-found');
});

test('offline and read-only', async ({ app, captureScreen }) => {
  const { orgId, recruiters } = await signInWithCandidate(app);
  await app.setDeviceSettings({ microphone: 'denied', notifications: 'denied' });
  await app.pressButton('Call Mila Test');
  await captureScreen('microphone-denied');

  await app.pressButton('Not now');
  await app.selectTab('Today');
  await captureScreen('today-permissions-denied');

  await app.setDeviceSettings({ microphone: 'granted', notifications: 'granted', isOnline: false });
  await app.addContact('Daan Visser', '0687654321');
  await app.pressButton('Call Daan Visser');
  await captureScreen('contacts-offline');

  await app.openPath('/settings');
  await app.pressButton('Sign out');
  await captureScreen('sign-out-warning');

  await app.openPath('/call/not-cached');
  await app.waitForText('You are offline');
  await captureScreen('call-offline');

  await app.setDeviceSettings({ isOnline: true });
  await app.openPath('/contacts');
  await app.waitUntilContactSynced('Daan Visser');
  await app.openTaskForm('Mila Test');
  await app.getByRole('radio', 'Later').click();
  await app.pressButton('Save task');
  await app.waitForText('Ready 1');
  await devClient.updateOrganization({ orgId, subscriptionActive: false });
  await app.waitForText(/^Paused until/);
  await captureScreen('work-list-read-only');

  await app.selectTab('Today');
  await app.pressButton('Settings');
  await captureScreen('settings-read-only');

  await devClient.updateOrganization({ orgId, admin: recruiters[0], recruiters: [] });
  await app.waitForText('You no longer have access');
  await captureScreen('access-revoked');
});

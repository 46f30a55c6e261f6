import { expect } from '@playwright/test';

import { signInWithCandidate, test } from '../support/fixtures';

test('a contact added offline survives a restart and reaches a colleague', async ({
  app,
  page,
}) => {
  const { recruiters } = await signInWithCandidate(app);
  await app.setDeviceSettings({ isOnline: false });
  await app.addContact('Zoë Özdemir', '+31 (0)6 8765 4321');
  await page.reload();
  await app.waitForText('Offline · 1 change waiting to sync');

  await app.setDeviceSettings({ isOnline: true });
  await app.waitUntilContactSynced('Zoë Özdemir');
  await app.openPath('/settings');
  await app.pressButton('Sign out');
  await app.requestCode(recruiters[0].email);
  await app.enterMailedCode(recruiters[0].email);
  await app.selectTab('Contacts');

  await expect(app.getByRole('button', 'Call Zoë Özdemir')).toBeVisible();
});

test('a form keeps its text when closing it is cancelled', async ({ app }) => {
  await signInWithCandidate(app);
  await app.pressButton('New contact');
  await app.fillField('Name', 'Daan');

  await app.pressButton('Close');
  await app.pressButton('Keep editing');

  await expect(app.getByRole('textbox', 'Name')).toHaveValue('Daan');
});

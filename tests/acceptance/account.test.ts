import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import {
  addContact,
  devClient,
  expectPushTokenCount,
  expectText,
  fillField,
  findButton,
  launchApp,
  organization,
  pressButton,
  queryButton,
  readMailedCode,
  requestCode,
  restartApp,
  selectTab,
  setClock,
  setDeviceSettings,
  setSubscriptionActive,
  signIn,
  submitCredentials,
} from './support';

function enterWrongCode(correctCode: string, offset: number) {
  const wrongCode = String((Number(correctCode) + offset) % 1_000_000).padStart(6, '0');
  return fillField('Sign-in code', wrongCode);
}

describe('sign-in', () => {
  test('check 1: the mailed code opens an empty Today', async () => {
    await launchApp();

    await fillField('Work e-mail', organization.admin.email);
    await pressButton('Send code');
    await expectText('Check your e-mail');
    await fillField('Sign-in code', await readMailedCode());

    await expectText('Nothing waiting for you');
  });

  test('check 2: five wrong codes block entry and offer a new code', async () => {
    await launchApp();
    const code = await requestCode();

    for (const remainingCount of [4, 3, 2, 1]) {
      await enterWrongCode(code, remainingCount);
      await expectText(new RegExp(`^${remainingCount} attempts? left`));
      await expectText('Code incorrect');
    }
    await enterWrongCode(code, 5);

    await findButton('Send new code');
    expect(screen.getByLabelText('Sign-in code')).toBeDisabled();
  });

  test('a code expires after 10 minutes, and a new one signs in', async () => {
    await launchApp();
    const expiredCode = await requestCode();
    await setClock('2027-01-12T10:14:00+01:00');

    await fillField('Sign-in code', expiredCode);
    await expectText('Code expired');
    await pressButton('Send new code');
    await expectText('We sent you a new code');
    await fillField('Sign-in code', await readMailedCode());

    await expectText('Nothing waiting for you');
  });

  test('a second code within 30 seconds is refused with the time to wait', async () => {
    await launchApp();
    await requestCode();

    await pressButton('No e-mail? Send it again');

    await expectText(/^You can ask for a new code in \d+ seconds/);
  });

  test('an unreachable server shows an error and keeps the address', async () => {
    await launchApp();
    await setDeviceSettings({ isOnline: false });

    await fillField('Work e-mail', organization.admin.email);
    await pressButton('Send code');

    await expectText(/^Callega could not be reached/);
    expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue(organization.admin.email);
  });

  test('the session survives a restart', async () => {
    await launchApp();
    await submitCredentials();
    await expectText('Nothing waiting for you');

    await restartApp();

    await expectText('Nothing waiting for you');
  });
});

describe('Subscription required', () => {
  async function signInWithoutSubscription() {
    await setSubscriptionActive(false);
    await launchApp();
    await submitCredentials();
    await expectText('Subscription required');
  }

  test('offers only Retry, which opens Today once the subscription is active', async () => {
    await signInWithoutSubscription();
    expect(screen.getAllByRole(/button|tab|link/)).toHaveLength(1);

    await setSubscriptionActive(true);
    await pressButton('Retry');

    await expectText('Nothing waiting for you');
  });

  test('a relaunch returns to sign-in', async () => {
    await signInWithoutSubscription();

    await restartApp();

    await findButton('Send code');
  });

  test('also appears when the subscription check fails', async () => {
    await launchApp();
    await setDeviceSettings({ isSubscriptionCheckFailing: true });

    await submitCredentials();

    await expectText(/^We could not check your organization’s subscription/);
    expect(queryButton('Retry')).toBeEnabled();
  });
});

describe('end of the session', () => {
  test('sign-out returns to sign-in and clears the push tokens', async () => {
    await signIn();
    await expectPushTokenCount(1);

    await pressButton('Settings');
    await pressButton('Sign out');

    await findButton('Send code');
    await expectPushTokenCount(0);
  });

  test('an offline sign-out clears the push tokens on reconnect', async () => {
    await signIn();
    await expectPushTokenCount(1);
    await setDeviceSettings({ isOnline: false });
    await pressButton('Settings');
    await pressButton('Sign out');
    await findButton('Send code');

    await setDeviceSettings({ isOnline: true });

    await expectPushTokenCount(0);
  });

  test('sign-out warns about an unsynced edit, which the next user does not get', async () => {
    await signIn();
    await setDeviceSettings({ isOnline: false });
    await addContact('Mila Test', '0612345678');
    await selectTab('Today');
    await pressButton('Settings');

    await pressButton('Sign out');
    await expectText('1 change not synced');
    await pressButton('Sign out anyway');

    await findButton('Send code');
    await setDeviceSettings({ isOnline: true });
    await submitCredentials(organization.recruiters[0].email);
    await selectTab('Contacts');
    await expectText('Add your first contact');
  });

  test('a removed member loses access at once', async () => {
    await signIn(organization.recruiterId);

    await devClient.updateOrganization({ orgId: organization.orgId, recruiters: [] });

    await expectText('You no longer have access');
  });
});

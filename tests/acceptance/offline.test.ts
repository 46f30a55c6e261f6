import { beforeEach, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import {
  expectDocuments,
  expectText,
  fillField,
  openCall,
  openContact,
  pressButton,
  pressControl,
  restartApp,
  seedActionItem,
  seedCall,
  seedContact,
  selectTab,
  setClock,
  setDeviceSettings,
  setSubscriptionActive,
  signIn,
} from './support';

beforeEach(async () => {
  await seedContact();
  await seedCall();
  await seedActionItem({ dueDate: '2027-01-12' });
  await signIn();
});

/** The cache is written in the background, and the screen does not show when that is done. */
function waitUntilCached(text: string) {
  return waitFor(async () => {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(entries.join()).toContain(text);
  });
}

function waitUntilSynced() {
  return waitFor(() => expect(screen.queryByLabelText('Waiting to sync')).not.toBeOnTheScreen());
}

async function editNotes(notes: string) {
  await openContact('Mila de Vries');
  await pressButton('Edit contact');
  await fillField('Notes', notes);
  await pressButton('Save contact');
  await expectText('Offline · 1 change waiting to sync');
}

test('check 11: in airplane mode a summary is readable and dialing shows "No connection"', async () => {
  await setDeviceSettings({ isOnline: false });

  await openCall('Mila de Vries');
  await pressButton('Call Mila de Vries');

  await expectText('No connection – calls need internet');
  await expectText('The candidate wants 32 hours a week.');
});

test('a cold start without network shows a call with its opened transcript', async () => {
  await openCall('Mila de Vries');
  await waitUntilCached('32 hours would be ideal.');
  await setDeviceSettings({ isOnline: false });

  await restartApp();

  await expectText(/^Offline/);
  await openCall('Mila de Vries');
  await expectText('The candidate wants 32 hours a week.');
  await selectTab('Transcript');
  await expectText('32 hours would be ideal.');
});

test('an edit stays pending across a restart and syncs on reconnect', async () => {
  await setDeviceSettings({ isOnline: false });
  await editNotes('Prefers mornings');

  await restartApp();
  await openContact('Mila de Vries');
  await expectText('Prefers mornings');
  expect(screen.getByLabelText('Waiting to sync')).toBeOnTheScreen();
  await setDeviceSettings({ isOnline: true });

  await waitUntilSynced();
  await expectDocuments('contacts', [{ notes: 'Prefers mornings' }]);
});

test.each([
  { otherEditTime: '10:30', expectedNotes: 'From this phone' },
  { otherEditTime: '11:30', expectedNotes: 'From the other phone' },
])(
  'the later of an offline edit at 11:00 and another phone’s at $otherEditTime wins',
  async ({ otherEditTime, expectedNotes }) => {
    // A past date, because an edit time counts as no later than the server's real commit time.
    await setClock('2026-01-13T11:00:00+01:00');
    await setDeviceSettings({ isOnline: false });
    await editNotes('From this phone');
    const updatedAt = new Date(`2026-01-13T${otherEditTime}:00+01:00`);
    await seedContact({ notes: 'From the other phone', updatedAt });
    await setClock('2026-01-13T12:00:00+01:00');

    await setDeviceSettings({ isOnline: true });

    await waitUntilSynced();
    await expectText(expectedNotes);
    await expectDocuments('contacts', [{ notes: expectedNotes }]);
  },
);

test('a refused edit shows an error and is undone', async () => {
  await setDeviceSettings({ isOnline: false });
  await pressControl('checkbox', 'Send the job description');
  await expectText('Nothing waiting for you');
  await setSubscriptionActive(false);

  await setDeviceSettings({ isOnline: true });

  await expectText('Your change to an action item was not allowed, so it was undone.');
  expect(await screen.findByRole('checkbox')).not.toBeChecked();
});

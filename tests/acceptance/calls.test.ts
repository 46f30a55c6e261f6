import { beforeEach, describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  devClient,
  expectDocuments,
  expectText,
  fillField,
  findButton,
  finishCall,
  listGatewayCalls,
  missCall,
  organization,
  placeCall,
  pressButton,
  pressControl,
  pressRow,
  queryButton,
  receiveCall,
  seedCall,
  seedContact,
  selectTab,
  services,
  setCallControls,
  setClock,
  setDeviceSettings,
  signIn,
} from './support';

async function dialNumber(digits: string) {
  await pressButton('Make a call');
  for (const digit of digits) await pressButton(digit);
  await pressButton('Call');
}

describe('outgoing calls', () => {
  beforeEach(() => seedContact());

  test('check 4: a call shows the business number and ends in a transcript and summary', async () => {
    await signIn();

    await placeCall('Mila de Vries');
    await finishCall();

    expect(await listGatewayCalls()).toMatchObject([
      { remoteNumber: '+31612345678', callerId: organization.businessNumber },
    ]);
    await expectText(/32 hours/);
    await expectDocuments('calls', [{ status: 'completed', processing: 'done' }]);
    await selectTab('Transcript');
    await expectText('I would like to work 32 hours a week.');
    await pressButton('Play recording');
    await findButton('Pause recording');
  });

  test('a third call on one day is dialed only after "Call anyway"', async () => {
    await seedCall({ id: 'first' });
    await seedCall({ id: 'second', userId: organization.recruiterId });
    await signIn();

    await placeCall('Mila de Vries');
    await expectText('Already called twice today');
    expect(await listGatewayCalls()).toEqual([]);
    await pressButton('Call anyway');

    await expectText('Recording');
  });

  test('the calling window does not limit a human call', async () => {
    await setClock('2027-01-16T22:00:00+01:00');
    await signIn();

    await placeCall('Mila de Vries');

    await expectText('Recording');
  });

  test('mute, speaker and keypad work during a call', async () => {
    await signIn();
    await placeCall('Mila de Vries');

    await pressControl('switch', 'Mute');
    await screen.findByRole('switch', { name: 'Mute', checked: true });
    await pressControl('switch', 'Speaker');
    await screen.findByRole('switch', { name: 'Speaker', checked: true });
    await pressButton('Keypad');
    await pressButton('#');

    expect(services.callService.dtmfDigits).toBe('#');
  });

  test('a minimized call continues while the user changes tabs', async () => {
    await signIn();
    await placeCall('Mila de Vries');

    await pressButton('Minimize call');
    await selectTab('Calls');
    await expectText('Call in progress');
    await pressButton('Return to the call with Mila de Vries');

    await expectText('Recording');
  });

  test('a busy line offers "Call again"', async () => {
    await setCallControls({ remoteBehavior: 'busy' });
    await signIn();

    await placeCall('Mila de Vries');

    await expectText('Line busy');
    expect(queryButton('Call again')).toBeEnabled();
  });

  test('an emergency number goes to the phone’s own dialer, also offline', async () => {
    await signIn();
    await setDeviceSettings({ isOnline: false, microphone: 'denied' });

    await dialNumber('112');

    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:112');
  });
});

describe('incoming calls', () => {
  test('an answered call names the contact and is summarized', async () => {
    await seedContact();
    await signIn();
    await receiveCall('+31612345678');
    await expectText('Mila de Vries');

    await pressButton('Answer');
    await finishCall();

    await expectText(/^Incoming · Today/);
    await screen.findByLabelText('Hours per week: 32');
  });

  test('a call that every member declines is missed', async () => {
    await devClient.updateOrganization({ orgId: organization.orgId, recruiters: [] });
    await signIn();
    await receiveCall('+31612345678');

    await pressButton('Decline');

    await expectText('Missed call');
    await expectDocuments('calls', [{ status: 'missed', endReason: 'declined' }]);
  });

  test('a call that a colleague answers stops ringing and becomes theirs', async () => {
    await signIn();
    const { callId } = await receiveCall('+31612345678');

    await devClient.answerCall({ callId, userId: organization.recruiterId });

    await expectText('Nothing waiting for you');
    await expectDocuments('calls', [{ status: 'active', userId: organization.recruiterId }]);
  });

  test('a call that nobody answers appears in Needs you', async () => {
    await seedContact();
    await setCallControls({ speedFactor: 100 });
    await signIn();

    await devClient.startIncomingCall({ orgId: organization.orgId, remoteNumber: '+31612345678' });

    await expectText('Needs you');
    expect(await findButton(/^Mila de Vries/)).toHaveTextContent(/Missed call/);
  });

  test('a withheld number reads "Private number" and cannot be called back', async () => {
    await signIn();
    await missCall(null);

    await pressRow('Private number');

    await screen.findByRole('heading', { name: 'Missed call' });
    expect(queryButton('Call back')).not.toBeOnTheScreen();
  });

  test('a contact created from an unknown caller is linked to that call', async () => {
    await signIn();
    await missCall('+31687654321');
    await expectDocuments('calls', [{ contactId: null }]);
    await pressRow('Missed call');

    await pressRow('Create contact');
    await fillField('Name', 'Bram Smit');
    await pressButton('Save contact');

    await screen.findByRole('heading', { name: 'Bram Smit' });
    await expectDocuments('contacts', [{ phones: ['+31687654321'] }]);
  });

  test('answering a second call ends the first', async () => {
    await seedContact();
    await signIn();
    await placeCall('Mila de Vries');
    await expectText('Recording');
    await receiveCall(null);

    await pressButton('End and answer');

    await screen.findByRole('heading', { name: 'Private number' });
    await expectText('Recording');
    expect(await listGatewayCalls()).toMatchObject([{ status: 'ended' }, { status: 'active' }]);
  });
});

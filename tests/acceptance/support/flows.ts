import { screen } from '@testing-library/react-native';

import {
  expectText,
  fillField,
  findButton,
  pressButton,
  pressRow,
  selectTab,
} from '../../jest/userActions';
import { devClient, organization, setCallControls } from './backend';

/** Returns the code from the mail. */
export async function requestCode(email = organization.admin.email) {
  await fillField('Work e-mail', email);
  await pressButton('Send code');
  await expectText('Check your e-mail');
  return readMailedCode(email);
}

export async function readMailedCode(email = organization.admin.email) {
  const { code } = await devClient.getLatestSignInCode({ email });
  return code;
}

export async function submitCredentials(email = organization.admin.email) {
  await fillField('Sign-in code', await requestCode(email));
}

export async function addContact(name: string, phoneNumber: string) {
  await selectTab('Contacts');
  await pressButton('New contact');
  await fillField('Name', name);
  await fillField('Phone number', phoneNumber);
  await pressButton('Save contact');
}

export async function openContact(name: string) {
  await selectTab('Contacts');
  await pressRow(name);
  await expectText('Call history');
}

export async function openCall(partyName: string) {
  await selectTab('Calls');
  await pressRow(partyName);
  await screen.findByRole('heading', { name: partyName });
}

export async function placeCall(contactName: string) {
  await selectTab('Contacts');
  await pressButton(`Call ${contactName}`);
}

/** Waits until the call is answered, hangs up and waits for Call detail. */
export async function finishCall() {
  await expectText('Recording');
  await pressButton('Hang up');
  await screen.findByRole('tab', { name: 'Summary' });
}

/** Calls the business number and waits until the app rings. A null `remoteNumber` is withheld. */
export async function receiveCall(remoteNumber: string | null) {
  // Slow enough that the ring timeout never ends the call before the test does.
  await setCallControls({ speedFactor: 0.1 });
  const call = await devClient.startIncomingCall({ orgId: organization.orgId, remoteNumber });
  await findButton('Decline');
  return call;
}

export async function missCall(remoteNumber: string | null) {
  await devClient.hangUpCall(await receiveCall(remoteNumber));
  await screen.findByRole('tab', { name: 'Today' });
}

export async function openTaskForm(candidateName: string) {
  await selectTab(/^Work list/);
  await pressButton('New AI task');
  await pressButton('Candidate: Choose a candidate');
  await pressRow(candidateName);
}

/** Saves an availability check and waits for the Work list. */
export async function createTask(candidateName: string) {
  await openTaskForm(candidateName);
  await pressButton('Save task');
  await screen.findByRole('heading', { name: 'Work list' });
}

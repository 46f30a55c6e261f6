import { buildCall } from '../../support/documents';
import { devClient } from '../support/AppDriver';
import { signInWithCandidate } from '../support/fixtures';
import { test } from './screenshotTest';
import { writeDocument } from './writeDocument';

test('in-call', async ({ app, captureScreen }) => {
  const { orgId } = await signInWithCandidate(app);
  await app.completeCall('Mila Test');
  await app.waitForText('Agreements');
  await app.pressButton('Back');
  await app.pressButton('Call Mila Test');
  await app.waitForText('Recording');
  await app.getByRole('switch', 'Speaker').click();
  await captureScreen('in-call');

  await app.pressButton('Keypad');
  await app.pressButton('1');
  await captureScreen('in-call-keypad');

  await app.pressButton('Minimize call');
  await captureScreen('in-call-minimized');

  await devClient.startIncomingCall({ orgId, remoteNumber: null });
  await app.waitForText('Answering ends your current call');
  await captureScreen('in-call-second-call');

  await app.pressButton('End and answer');
  await app.getByRole('heading', 'Private number').waitFor();
  await app.hangUpWhenActive();
  await app.pressButton('Back');
  await devClient.setCallControls({ orgId, remoteBehavior: 'busy' });
  await app.pressButton('Call Mila Test');
  await app.waitForText('Call anyway');
  await captureScreen('in-call-daily-limit');

  await app.pressButton('Call anyway');
  await app.waitForText('Line busy');
  await captureScreen('in-call-busy');

  await devClient.setCallControls({ orgId, remoteBehavior: 'fails' });
  await app.pressButton('Call again');
  await app.pressButton('Call anyway');
  await app.waitForText('Call failed');
  await captureScreen('in-call-failed');

  await devClient.setCallControls({ orgId, remoteBehavior: 'reconnects', speedFactor: 0.3 });
  await app.pressButton('Call again');
  await app.pressButton('Call anyway');
  await app.waitForText('Ringing…');
  await captureScreen('in-call-ringing');

  await app.waitForText('Reconnecting…');
  await captureScreen('in-call-reconnecting');

  await app.hangUpWhenActive();
  await devClient.startIncomingCall({ orgId, remoteNumber: '+31612345678' });
  await app.waitForText('Incoming call');
  await captureScreen('incoming-call');
});

test('processing', async ({ app, captureScreen }) => {
  const { orgId, admin, userIds } = await signInWithCandidate(app);
  await devClient.setCallControls({ orgId, remoteBehavior: 'uploadFails' });
  await app.completeCall('Mila Test');

  await app.waitForText('Retry processing');
  await captureScreen('call-processing-failed');

  await app.pressButton('Retry processing');
  await app.waitForText('Agreements');
  await captureScreen('call-not-discussed');

  await app.setDeviceSettings({ isOnline: false });
  await app.pressButton('Play recording');
  await captureScreen('call-summary-offline');

  await app.getByText(/^No connection/).waitFor({ state: 'hidden' });
  await app.setDeviceSettings({ isOnline: true });
  await app.pressButton(/^Delete recording/);
  await app.pressButton('Delete');
  await app.scrollToText('Recording deleted');
  await captureScreen('call-recording-deleted');

  await devClient.setCallControls({ orgId, remoteBehavior: 'silent' });
  await app.pressButton('Back');
  await app.completeCall('Mila Test');
  await app.waitForText('No speech recorded');
  await captureScreen('call-no-speech');

  const call = buildCall({
    orgId,
    userId: userIds[admin.email],
    contactId: null,
    status: 'completed',
    processing: 'transcribing',
  });
  await writeDocument('calls', call);
  await app.openPath(`/call/${call.id}`);
  await app.waitForText('Writing the summary');
  await captureScreen('call-processing');

  await writeDocument('calls', {
    ...call,
    processing: 'failed',
    processingError: 'recordingTooLong',
  });
  await app.waitForText(/longer than 3 hours/);
  await captureScreen('call-recording-too-long');
});

test('player', async ({ app, page, captureScreen }) => {
  await signInWithCandidate(app);
  // The handler never answers, so the request stays pending.
  await page.route('**/getRecordingUrl', () => undefined);
  await app.completeCall('Mila Test');
  await app.waitForText('Agreements');
  await app.pressButton('Play recording');
  await captureScreen('call-player-loading');
});

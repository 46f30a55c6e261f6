import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderMemberScreen } from '../../../../../../tests/jest/renderMemberScreen';
import {
  expectText,
  findButton,
  pressButton,
  queryButton,
} from '../../../../../../tests/jest/userActions';
import { buildCall } from '../../../../../../tests/support/documents';
import { callFunction } from '../../../services/callFunction';
import { PlayerBar } from './PlayerBar';
import { PlayerProvider } from './PlayerContext';
import { SeekPill } from './SeekPill';

jest.mock('../../../services/callFunction');

const INCOMING_CALL_EVENT = { type: 'incoming', callId: 'call-2', remoteNumber: null } as const;

const PLAYBACK = {
  url: 'https://recordings.invalid/call-1.m4a',
  expiresAt: '2027-01-12T12:00:00Z',
  durationMs: 60_000,
  waveformPeaks: [0.2, 0.8],
};
const PENDING_RESPONSE = new Promise<never>(() => {});

function renderPlayer({ urlResponse = Promise.resolve(PLAYBACK), isOnline = true } = {}) {
  jest.mocked(callFunction).mockReset().mockReturnValue(urlResponse);
  return renderMemberScreen(
    <PlayerProvider call={buildCall({ recordingUrl: 'call-1.m4a' })}>
      <SeekPill subject="Travel time" startMs={55_000} />
      <PlayerBar callDurationSec={60} />
    </PlayerProvider>,
    {},
    { isOnline },
  );
}

function expectPosition(text: string) {
  expect(screen.getByLabelText('Recording position')).toHaveAccessibilityValue({ text });
}

test('a seek pill plays from its position', async () => {
  await renderPlayer();

  await pressButton('Play from 0:55: Travel time');

  await findButton('Pause recording');
  expectPosition('0:55 of 1:00');
});

test('the back button moves the position by 10 seconds', async () => {
  await renderPlayer();
  await pressButton('Play from 0:55: Travel time');

  await pressButton('Back 10 seconds');

  expectPosition('0:45 of 1:00');
});

test('skips accumulate while the recording is loading', async () => {
  await renderPlayer({ urlResponse: PENDING_RESPONSE });

  await pressButton('Forward 10 seconds');
  await pressButton('Forward 10 seconds');

  expectPosition('0:20 of 1:00');
});

test('the play button is busy while the recording is loading', async () => {
  await renderPlayer({ urlResponse: PENDING_RESPONSE });

  await pressButton('Play recording');

  expect(queryButton('Play recording')).toBeBusy();
});

test('a seek shares the pending request for the URL', async () => {
  await renderPlayer({ urlResponse: PENDING_RESPONSE });

  await pressButton('Play recording');

  expect(callFunction).toHaveBeenCalledTimes(1);
});

test.each(['Play recording', 'Forward 10 seconds'])('%j is refused while offline', async (name) => {
  await renderPlayer({ isOnline: false });

  await pressButton(name);

  await expectText('No connection – recordings need internet');
});

test('a narrow phone omits a duration with hours', async () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width: 320 } });

  await renderPlayer({ urlResponse: Promise.resolve({ ...PLAYBACK, durationMs: 3_660_000 }) });

  expectPosition('0:00 of 1:01:00');
  expect(screen.queryByText('1:01:00', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('an incoming call pauses playback', async () => {
  const { emitCallEvent } = await renderPlayer();
  await pressButton('Play recording');
  await findButton('Pause recording');

  await emitCallEvent(INCOMING_CALL_EVENT);

  expect(queryButton('Play recording')).toBeOnTheScreen();
});

test('playback cannot start during a call', async () => {
  const { emitCallEvent } = await renderPlayer();
  await emitCallEvent(INCOMING_CALL_EVENT);

  await pressButton('Play recording');

  await expectText('You can play this recording after your call.');
  expect(queryButton('Pause recording')).not.toBeOnTheScreen();
});

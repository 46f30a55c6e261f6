import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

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

function renderPlayer() {
  jest.mocked(callFunction).mockResolvedValue({
    url: 'https://recordings.invalid/call-1.m4a',
    expiresAt: '2027-01-12T12:00:00Z',
    durationMs: 60_000,
    waveformPeaks: [0.2, 0.8],
  });
  return renderMemberScreen(
    <PlayerProvider call={buildCall({ recordingUrl: 'call-1.m4a' })}>
      <SeekPill subject="Travel time" startMs={55_000} />
      <PlayerBar callDurationSec={60} />
    </PlayerProvider>,
  );
}

test('a seek pill plays from its position', async () => {
  await renderPlayer();

  await pressButton('Play from 0:55: Travel time');

  await findButton('Pause recording');
  expect(screen.getByLabelText('Recording position')).toHaveAccessibilityValue({
    text: '0:55 of 1:00',
  });
});

test('the back button moves the position by 10 seconds', async () => {
  await renderPlayer();
  await pressButton('Play from 0:55: Travel time');

  await pressButton('Back 10 seconds');

  expect(screen.getByLabelText('Recording position')).toHaveAccessibilityValue({
    text: '0:45 of 1:00',
  });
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

import { decodeWav } from '@callega/functions/src/audio/wav';
import { expect, test } from 'vitest';

import { type Recording, renderRecording } from './renderRecording';

const AUDIBLE_AMPLITUDE = 3000;

function getAudibleChannels(recording: Recording, startMs: number, endMs: number) {
  return decodeWav(recording.wavBytes).map(({ samples, sampleRate }) =>
    samples
      .subarray((startMs * sampleRate) / 1000, (endMs * sampleRate) / 1000)
      .some((sample) => sample > AUDIBLE_AMPLITUDE),
  );
}

test.each(['en', 'nl'] as const)(
  "speaks each %s turn on its speaker's channel",
  async (language) => {
    const recording = await renderRecording({
      language,
      text: 'You: Hallo Zoë.\nThem: Ja & <nee>',
    });

    const audibleChannels = recording.transcript.turns.map(({ startMs, endMs }) =>
      getAudibleChannels(recording, startMs, endMs),
    );

    expect(audibleChannels).toEqual([
      [true, false],
      [false, true],
    ]);
  },
);

test('renders a script without lines as silence', async () => {
  const recording = await renderRecording({ language: 'en', text: '' });

  expect(getAudibleChannels(recording, 0, recording.durationMs)).toEqual([false, false]);
});

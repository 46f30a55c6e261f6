import { Readable } from 'node:stream';

import { decodeRecording } from '@callega/functions/src/audio/decodeRecording';
import { transcribeRecording } from '@callega/functions/src/modules/processing/transcription/transcribeRecording';
import { expect, test } from 'vitest';

import { createVoice } from '../../../tests/support/audioSignals';
import { createTemporaryDirectory } from '../../../tests/support/temporaryDirectory';
import { renderRecording } from '../../server/telephony/renderRecording';
import { parseScriptLines } from '../../shared/callScript';
import { saveCannedTranscript } from './cannedTranscripts';
import { FakeTranscriber } from './FakeTranscriber';

const REQUEST = { audio: createVoice(500), language: null, callId: 'call-1' };

async function createTranscriber(transcript) {
  const dataDirectory = await createTemporaryDirectory();
  await saveCannedTranscript(dataDirectory, REQUEST.callId, transcript);
  return new FakeTranscriber({ dataDirectory });
}

test.each([
  ['en', 'You: So, 40 hours?\nThem: No, 32.\nYou: Okay. By car?\nThem: Yes.'],
  ['nl', 'You: Veertig uur dus?\nThem: Nee, 32.\nYou: Goed. Met de auto?\nThem: Ja.'],
] as const)('returns each line of a synthesized %s call once, in order', async (language, text) => {
  const { wavBytes, transcript } = await renderRecording({ language, text });
  const transcriber = await createTranscriber(transcript);

  const turns = await transcribeRecording(
    decodeRecording(Readable.from([wavBytes]), { format: 'wav' }),
    'user',
    async (request) => (await transcriber.transcribeAudio({ ...REQUEST, ...request })).segments,
  );

  expect(turns).toMatchObject(parseScriptLines(text));
});

test('succeeds after failureCount failures', async () => {
  const transcriber = await createTranscriber({ language: 'en', turns: [], failureCount: 1 });

  await expect(transcriber.transcribeAudio(REQUEST)).rejects.toThrow('Simulated failure');
  await expect(transcriber.transcribeAudio(REQUEST)).resolves.toMatchObject({ language: 'en' });
});

import { createReadStream } from 'node:fs';
import path from 'node:path';

import { getDurationMs } from '@callega/functions/src/audio/PcmAudio';
import { decodeWavStream } from '@callega/functions/src/audio/wav';
import { getCollection } from '@callega/functions/src/platform/firestore';
import { sendRecording } from '@callega/gateway/src/sendRecording';

import { createDevGatewayClient } from '../functions/createDevGatewayClient';
import { AGENCY } from '../seed/organizations';
import { getPorts } from '../shared/ports';
import { isPortFree } from '../stack/prerequisites';
import { readBasePort } from '../stack/readBasePort';
import { StartupError } from '../stack/StartupError';
import { connectFirestore, isProcessed, reportFinishedCall, waitForCall } from './recordedCall';
import { runScript } from './runScript';

function readFileArgument(): string {
  const [fileName, ...otherArguments] = process.argv.slice(2);
  if (fileName === undefined || otherArguments.length > 0) {
    throw new StartupError('Usage: npm run dev:upload-recording -- FILE.wav');
  }
  // npm runs a script in the repository root, and puts the caller's directory in INIT_CWD.
  return path.resolve(process.env.INIT_CWD ?? '.', fileName);
}

async function measureDurationMs(filePath: string): Promise<number> {
  let durationMs = 0;
  try {
    for await (const [first, second] of decodeWavStream(createReadStream(filePath))) {
      if (second === undefined) {
        throw new Error(
          'It is mono. Put the recruiter on the left channel and the other party on the right.',
        );
      }
      durationMs += getDurationMs(first);
    }
  } catch (error) {
    throw new StartupError(`Cannot use ${filePath}: ${(error as Error).message}`);
  }
  return durationMs;
}

await runScript(async () => {
  const filePath = readFileArgument();
  const durationMs = await measureDurationMs(filePath);
  const basePort = readBasePort();
  if (await isPortFree(getPorts(basePort).devServer)) {
    throw new StartupError('Start `npm run dev` first, in another terminal.');
  }

  const callKey = await reportFinishedCall(basePort, durationMs);
  await sendRecording(createDevGatewayClient(basePort), { ...callKey, format: 'wav' }, filePath);
  console.error(`Uploaded as a call from "Private number" to ${AGENCY.admin.email}. Processing…`);

  const firestore = connectFirestore(basePort);
  const { processingError, language, summary } = await waitForCall(firestore, callKey, isProcessed);
  if (processingError !== null) throw new StartupError(`Processing failed: ${processingError}`);
  if (summary === null) {
    console.error('No speech was recognized. Was `npm run dev` started with TRANSCRIBER_URL set?');
  }
  const transcripts = getCollection(firestore, callKey.orgId, 'transcripts');
  const turns = (await transcripts.doc(callKey.callId).get()).data()?.turns;
  console.log(JSON.stringify({ language, turns, summary }, null, 2));
});

import { json } from 'node:stream/consumers';

import { synthesizeVoice } from '@callega/dev/fakes/functions/synthesizeVoice';
import { encodeWav } from '@callega/functions/src/audio/wav';

import { startLoopbackServer } from '../../support/loopbackServer';
import { startPocketsphinxServer } from '../../support/pocketsphinxServer';

/** The recognizer's vocabulary. */
export const SENTENCES = {
  question: 'How many hours do you want to work?',
  answer: 'I want to work thirty two hours a week and I can travel forty minutes.',
  consent: 'Yes, that is fine.',
  refusal: 'No, I do not want to talk to a robot.',
  disclosure: 'Hello, I am a digital colleague, an A I, calling for North Talent.',
  notice: 'This call is being recorded.',
  identification: 'Am I speaking with Emma?',
};

/** Serves pocketsphinx and flite behind the protocols that the production adapters use. */
export async function startSpeechServers() {
  const recognizer = await startPocketsphinxServer({ sentences: Object.values(SENTENCES) });
  const synthesizer = await startLoopbackServer(async (request, response) => {
    const { input } = (await json(request)) as { input: string };
    response.end(encodeWav([await synthesizeVoice(input, 'en', 'ai')]));
  });
  return {
    env: {
      TRANSCRIBER_URL: recognizer.url,
      LIVE_TRANSCRIBER_URL: recognizer.url,
      SYNTHESIZER_URL: `${synthesizer.url}/v1/audio/speech`,
    },
    stop: () => Promise.all([recognizer.stop(), synthesizer.stop()]),
  };
}

import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { resampleAudio } from '@callega/functions/src/audio/resample';
import { decodeWav } from '@callega/functions/src/audio/wav';

import { createLanguageModel } from './languageModel';
import { readFormData, startLoopbackServer } from './loopbackServer';

const MODEL_DIRECTORY = '/usr/share/pocketsphinx/model/en-us';
const GENERAL_MODEL = {
  lm: join(MODEL_DIRECTORY, 'en-us.lm.bin'),
  dict: join(MODEL_DIRECTORY, 'cmudict-en-us.dict'),
};
const MODEL_SAMPLE_RATE = 16_000;
const SEGMENT_PAUSE_SEC = 0.5;

interface Segment {
  start: number;
  end: number;
  text: string;
}

/** Groups the words of a CTM file, whose lines are "id channel start duration word score". */
function parseSegments(ctm: string) {
  const segments: Segment[] = [];
  for (const line of ctm.split('\n').filter(Boolean)) {
    const [, , startText, durationText, word = ''] = line.split(' ');
    const start = Number(startText);
    const end = start + Number(durationText);
    const previous = segments.at(-1);
    if (previous === undefined || start - previous.end > SEGMENT_PAUSE_SEC) {
      segments.push({ start, end, text: word });
    } else {
      previous.end = end;
      previous.text += ` ${word}`;
    }
  }
  return segments;
}

async function writeDomainModel(directory: string, sentences: string[]) {
  const model = { lm: join(directory, 'domain.lm'), dict: join(directory, 'domain.dict') };
  const languageModel = createLanguageModel(sentences);
  // Loading takes seconds when the dictionary has words that the language model lacks.
  const vocabulary = new Set(languageModel.split(/\s/));
  const entries = (await readFile(GENERAL_MODEL.dict, 'utf8'))
    .split('\n')
    .filter((entry) => vocabulary.has(entry.replace(/[ (].*/, '')));
  await writeFile(model.lm, languageModel);
  await writeFile(model.dict, entries.join('\n'));
  return model;
}

async function recognizeSpeech(file: Blob, directory: string, model: typeof GENERAL_MODEL) {
  const [audio] = decodeWav(new Uint8Array(await file.arrayBuffer()));
  const id = randomUUID();
  await writeFile(join(directory, `${id}.raw`), resampleAudio(audio, MODEL_SAMPLE_RATE).samples);
  await writeFile(join(directory, `${id}.ctl`), `${id}\n`);
  const options = {
    hmm: join(MODEL_DIRECTORY, 'en-us'),
    ...model,
    ctl: `${id}.ctl`,
    ctm: `${id}.ctm`,
    adcin: 'yes',
    cepdir: '.',
    cepext: '.raw',
    // The acoustic model cannot score digital silence, and removing it would shift the times.
    dither: 'yes',
    seed: '1',
    remove_silence: 'no',
  };
  const commandArguments = Object.entries(options).flatMap(([name, value]) => [`-${name}`, value]);
  await promisify(execFile)('pocketsphinx_batch', commandArguments, { cwd: directory });
  return parseSegments(await readFile(join(directory, `${id}.ctm`), 'utf8'));
}

/**
 * Serves pocketsphinx, for English, behind the transcription protocol; `url` is the endpoint.
 * Its general language model is too weak for 8 kHz audio: pass `sentences` to use a model of
 * their words instead.
 */
export async function startPocketsphinxServer({ sentences }: { sentences?: string[] } = {}) {
  if (!existsSync(MODEL_DIRECTORY)) {
    throw new Error('This test needs the Debian packages pocketsphinx and pocketsphinx-en-us');
  }
  const directory = await mkdtemp(join(tmpdir(), 'callega-pocketsphinx-'));
  const model = sentences ? await writeDomainModel(directory, sentences) : GENERAL_MODEL;

  const server = await startLoopbackServer(async (request, response) => {
    try {
      const form = await readFormData(request);
      const segments = await recognizeSpeech(form.get('file') as Blob, directory, model);
      response.end(JSON.stringify({ language: 'english', segments }));
    } catch (error) {
      response.writeHead(500).end(JSON.stringify({ error: String(error) }));
    }
  });

  async function stop() {
    await server.stop();
    await rm(directory, { recursive: true });
  }

  return { url: `${server.url}/v1/audio/transcriptions`, stop };
}

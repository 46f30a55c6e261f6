import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { AudioSample, AudioSampleSource, BufferTarget, Mp4OutputFormat, Output } from 'mediabunny';

import { type AudioBlock, clampSample, getDurationMs, type PcmAudio } from '../PcmAudio';
import { Waveform } from './Waveform';

const BITRATE = 24_000;
const ONE_SECOND_OF_SILENCE: PcmAudio = { sampleRate: 8000, samples: new Int16Array(8000) };

interface Playback {
  m4aBytes: Uint8Array;
  durationMs: number;
  waveformPeaks: number[];
}

function mixToMono([first, second]: AudioBlock): PcmAudio {
  const samples = new Int16Array(first.samples.length);
  for (let index = 0; index < samples.length; index += 1) {
    samples[index] = clampSample((first.samples[index] ?? 0) + (second?.samples[index] ?? 0));
  }
  return { sampleRate: first.sampleRate, samples };
}

/** Yields at least one sample, because a file without samples cannot be played. */
async function* readMonoAudio(blocks: AsyncIterable<AudioBlock>): AsyncIterable<PcmAudio> {
  let isEmpty = true;
  for await (const block of blocks) {
    if (block[0].samples.length === 0) continue;
    isEmpty = false;
    yield mixToMono(block);
  }
  if (isEmpty) yield ONE_SECOND_OF_SILENCE;
}

/** Returns mono AAC with its index at the start, so that a player can seek while it downloads. */
export async function encodePlayback(blocks: AsyncIterable<AudioBlock>): Promise<Playback> {
  registerAacEncoder();
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target });
  const source = new AudioSampleSource({ codec: 'aac', bitrate: BITRATE });
  const waveform = new Waveform();
  let durationMs = 0;
  output.addAudioTrack(source);
  await output.start();
  try {
    for await (const audio of readMonoAudio(blocks)) {
      const sample = new AudioSample({
        data: audio.samples,
        format: 's16',
        numberOfChannels: 1,
        sampleRate: audio.sampleRate,
        timestamp: durationMs / 1000,
      });
      await source.add(sample).finally(() => sample.close());
      waveform.addAudio(audio);
      durationMs += getDurationMs(audio);
    }
  } catch (error) {
    // Terminates the encoder's worker thread.
    await output.cancel();
    throw error;
  }
  await output.finalize();
  if (target.buffer === null) throw new Error('target.buffer is null after finalize');
  return {
    m4aBytes: new Uint8Array(target.buffer),
    durationMs: Math.round(durationMs),
    waveformPeaks: waveform.getPeaks(),
  };
}

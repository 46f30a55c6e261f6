import {
  concatenateSamples,
  getDurationMs,
  getSampleCount,
  type PcmAudio,
} from '../../../audio/PcmAudio';
import type { Utterance } from '../../../audio/utterances/UtteranceSegmenter';

/** Whisper pads every request to 30 s, so a short request costs almost as much as a full one. */
const MAX_CHUNK_DURATION_MS = 28_000;
/** The silence between two utterances of a chunk, at which the recognizer can end a segment. */
const SEPARATOR_MS = 600;

/** Utterances of one channel that are sent in one request. */
export type Chunk = [Utterance, ...Utterance[]];

/** The part `startMs` to `endMs` of the recording, found at `offsetMs` in the chunk's audio. */
export interface ChunkRange {
  startMs: number;
  endMs: number;
  offsetMs: number;
}

function getChunkDurationMs(utterances: Utterance[]): number {
  const speechMs = utterances.reduce((total, { audio }) => total + getDurationMs(audio), 0);
  return speechMs + (utterances.length - 1) * SEPARATOR_MS;
}

export function getChunkRange(chunk: Chunk, utterance: Utterance): ChunkRange {
  const { startMs, audio } = utterance;
  const offsetMs = getChunkDurationMs(chunk.slice(0, chunk.indexOf(utterance))) + SEPARATOR_MS;
  return {
    startMs,
    endMs: startMs + Math.round(getDurationMs(audio)),
    offsetMs: Math.round(offsetMs),
  };
}

export function getChunkAudio(chunk: Chunk): PcmAudio {
  const { sampleRate } = chunk[0].audio;
  const separator = new Int16Array(getSampleCount(SEPARATOR_MS, sampleRate));
  const parts = chunk.flatMap(({ audio }) => [separator, audio.samples]).slice(1);
  return { sampleRate, samples: concatenateSamples(parts) };
}

/** Speech detection is deterministic, so a later run gives the same audio the same id. */
export function getChunkId(chunk: Chunk): string {
  return [chunk[0].channelIndex, chunk[0].startMs, Math.round(getChunkDurationMs(chunk))].join('-');
}

export async function* packChunks(utterances: AsyncIterable<Utterance>): AsyncIterable<Chunk> {
  const openChunks = new Map<number, Chunk>();
  for await (const utterance of utterances) {
    const chunk = openChunks.get(utterance.channelIndex);
    if (chunk && getChunkDurationMs([...chunk, utterance]) <= MAX_CHUNK_DURATION_MS) {
      chunk.push(utterance);
      continue;
    }
    openChunks.set(utterance.channelIndex, [utterance]);
    if (chunk) yield chunk;
  }
  // The longest goes first, because the first request of a call determines its language.
  yield* [...openChunks.values()].sort(
    (left, right) => getChunkDurationMs(right) - getChunkDurationMs(left),
  );
}

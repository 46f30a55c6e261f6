import { Readable } from 'node:stream';

import type { Speaker, TranscriptTurn } from '@callega/core/documents';

import type { AudioBlock, PcmAudio } from '../../../audio/PcmAudio';
import { getLevelDb } from '../../../audio/signalFeatures';
import { detectUtterances } from '../../../audio/utterances/detectUtterances';
import type { RecordingExcerpt, TranscriptionSegment } from '../../../services/Transcriber';
import { alignSegments } from './alignSegments';
import { type Chunk, getChunkAudio, getChunkId, getChunkRange, packChunks } from './chunks';
import { mergeTurns } from './mergeTurns';
import { type MeasuredSegment, removeEchoes } from './removeEchoes';

export interface ChunkRequest {
  chunkId: string;
  audio: PcmAudio;
  excerpts: RecordingExcerpt[];
}

type RequestSegments = (request: ChunkRequest) => Promise<TranscriptionSegment[]>;

/** An utterance that the recognizer skipped, or merged with another, is sent again on its own. */
async function transcribeChunk(
  chunk: Chunk,
  speaker: Speaker,
  requestSegments: RequestSegments,
): Promise<MeasuredSegment[]> {
  const excerpts = chunk.map((utterance) => ({ speaker, ...getChunkRange(chunk, utterance) }));
  const request = { chunkId: getChunkId(chunk), audio: getChunkAudio(chunk), excerpts };
  const segmentsByUtterance = alignSegments(await requestSegments(request), excerpts);

  const segments: MeasuredSegment[] = [];
  for (const [index, utterance] of chunk.entries()) {
    const utteranceSegments = segmentsByUtterance[index] ?? [];
    if (utteranceSegments.length > 0) {
      const levelDb = getLevelDb(utterance.audio);
      segments.push(...utteranceSegments.map((segment) => ({ speaker, levelDb, ...segment })));
    } else if (chunk.length > 1) {
      segments.push(...(await transcribeChunk([utterance], speaker, requestSegments)));
    }
  }
  return segments;
}

/** Channel 0 of `blocks` holds `organizationSpeaker` and channel 1 the remote party. */
export async function transcribeRecording(
  blocks: AsyncIterable<AudioBlock>,
  organizationSpeaker: Speaker,
  requestSegments: RequestSegments,
): Promise<TranscriptTurn[]> {
  // The stream's buffer lets the next chunk be decoded while a request is in flight.
  const chunks: AsyncIterable<Chunk> = Readable.from(packChunks(detectUtterances(blocks)), {
    highWaterMark: 1,
  });
  const segments: MeasuredSegment[] = [];
  for await (const chunk of chunks) {
    const speaker = chunk[0].channelIndex === 0 ? organizationSpeaker : 'remote';
    segments.push(...(await transcribeChunk(chunk, speaker, requestSegments)));
  }
  return mergeTurns(removeEchoes(segments));
}

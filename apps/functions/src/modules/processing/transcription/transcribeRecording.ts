import type { Speaker, TranscriptTurn } from '@callega/core/documents';

import type { AudioBlock, PcmAudio } from '../../../audio/PcmAudio';
import { detectUtterances } from '../../../audio/utterances/detectUtterances';
import type { RecordingExcerpt, TranscriptionSegment } from '../../../services/Transcriber';
import { alignSegments } from './alignSegments';
import { type Chunk, getChunkAudio, getChunkId, getChunkRange, packChunks } from './chunks';
import { mergeTurns, type SpeakerSegment } from './mergeTurns';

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
): Promise<SpeakerSegment[]> {
  const excerpts = chunk.map((utterance) => ({ speaker, ...getChunkRange(chunk, utterance) }));
  const request = { chunkId: getChunkId(chunk), audio: getChunkAudio(chunk), excerpts };
  const segmentsByUtterance = alignSegments(await requestSegments(request), excerpts);

  const segments = segmentsByUtterance.flat().map((segment) => ({ speaker, ...segment }));
  if (chunk.length === 1) return segments;
  for (const utterance of chunk.filter((_, index) => segmentsByUtterance[index]?.length === 0)) {
    segments.push(...(await transcribeChunk([utterance], speaker, requestSegments)));
  }
  return segments;
}

/** Channel 0 of `blocks` holds `organizationSpeaker` and channel 1 the remote party. */
export async function transcribeRecording(
  blocks: AsyncIterable<AudioBlock>,
  organizationSpeaker: Speaker,
  requestSegments: RequestSegments,
): Promise<TranscriptTurn[]> {
  const segments: SpeakerSegment[] = [];
  for await (const chunk of packChunks(detectUtterances(blocks))) {
    const speaker = chunk[0].channelIndex === 0 ? organizationSpeaker : 'remote';
    segments.push(...(await transcribeChunk(chunk, speaker, requestSegments)));
  }
  return mergeTurns(segments);
}

import type { Language } from '@callega/core/documents';

import type { Dependencies } from '../../../services/Dependencies';
import type { Transcription, TranscriptionSegment } from '../../../services/Transcriber';
import { isJobActive, type Job, JobCancelledError } from '../jobs/jobDocuments';
import { getSavedChunks, type SavedChunk } from '../recordingState';
import type { ChunkRequest } from './transcribeRecording';

export class TranscriptionError extends Error {
  override name = 'TranscriptionError';
}

interface RunOptions {
  job: Job;
  /** Used when the recognizer detects neither English nor Dutch. */
  fallbackLanguage: Language;
  signal: AbortSignal;
}

/** Saves each result of the recognizer, so that a later run does not request it again. */
export class ResumableTranscriber {
  /** The number of chunks that this run saved. */
  newChunkCount = 0;
  private readonly savedChunks = new Map<string, SavedChunk>();

  constructor(
    private readonly dependencies: Dependencies,
    private readonly options: RunOptions,
  ) {}

  async loadSavedChunks(): Promise<void> {
    const snapshot = await getSavedChunks(this.dependencies.firestore, this.options.job).get();
    for (const document of snapshot.docs) this.savedChunks.set(document.id, document.data());
  }

  /** Returns null until a chunk held words. All chunks with words have the same language. */
  getLanguage(): Language | null {
    for (const { language, segments } of this.savedChunks.values()) {
      if (segments.length > 0) return language;
    }
    return null;
  }

  async requestSegments(request: ChunkRequest): Promise<TranscriptionSegment[]> {
    const savedChunk = this.savedChunks.get(request.chunkId);
    if (savedChunk !== undefined) return savedChunk.segments;
    const chunk = await this.transcribeChunk(request, this.getLanguage());
    await this.saveChunk(request.chunkId, chunk);
    return chunk.segments;
  }

  private async transcribeChunk(
    request: ChunkRequest,
    knownLanguage: Language | null,
  ): Promise<SavedChunk> {
    const transcription = await this.sendRequest(request, knownLanguage);
    const language = knownLanguage ?? transcription.language;
    // Dutch that is detected as Afrikaans or German is also written in that language.
    if (language === null) return this.transcribeChunk(request, this.options.fallbackLanguage);
    return { language, segments: transcription.segments };
  }

  private async sendRequest(
    { chunkId, audio, excerpts }: ChunkRequest,
    language: Language | null,
  ): Promise<Transcription> {
    const { job, signal } = this.options;
    const request = { audio, excerpts, language, callId: job.callId, signal };
    signal.throwIfAborted();
    try {
      return await this.dependencies.transcriber.transcribeAudio(request);
    } catch (error) {
      throw new TranscriptionError(`Request for chunkId ${chunkId} failed`, { cause: error });
    }
  }

  private async saveChunk(chunkId: string, chunk: SavedChunk): Promise<void> {
    const { firestore } = this.dependencies;
    const { job } = this.options;
    await firestore.runTransaction(async (transaction) => {
      if (!(await isJobActive(firestore, transaction, job))) {
        throw new JobCancelledError(`jobId ${job.id} no longer exists`);
      }
      transaction.set(getSavedChunks(firestore, job).doc(chunkId), chunk);
    });
    this.savedChunks.set(chunkId, chunk);
    this.newChunkCount += 1;
  }
}

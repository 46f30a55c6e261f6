import { z } from 'zod';

import { baseDocumentSchema } from './fields';

export const transcriptTurnSchema = z.object({
  speaker: z.enum(['user', 'ai', 'remote']),
  /** The offset from the start of the recording. */
  startMs: z.number(),
  text: z.string(),
});
export type TranscriptTurn = z.infer<typeof transcriptTurnSchema>;
export type Speaker = TranscriptTurn['speaker'];

/** The characters `turns[turnIndex].text.slice(startOffset, endOffset)`. */
export const transcriptSpanSchema = z.object({
  turnIndex: z.int(),
  startOffset: z.int(),
  endOffset: z.int(),
  /** The playback position of the span, so that it can be played without the transcript. */
  startMs: z.number(),
});
export type TranscriptSpan = z.infer<typeof transcriptSpanSchema>;

/** Stored under the id of its call. */
export const transcriptSchema = baseDocumentSchema.extend({
  turns: z.array(transcriptTurnSchema),
});
export type Transcript = z.infer<typeof transcriptSchema>;

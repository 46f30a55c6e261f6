import { z } from 'zod';

import { localDateSchema } from './fields';
import { transcriptSpanSchema } from './transcript';

/** What a candidate said about themselves. A field is null when it was not discussed. */
export const candidateFactsSchema = z.object({
  availability: z.string().nullable(),
  availableFrom: localDateSchema.nullable(),
  hoursPerWeek: z.number().nullable(),
  travelTimeMin: z.number().nullable(),
});
export type CandidateFacts = z.infer<typeof candidateFactsSchema>;

/** The facts that have evidence and can be corrected. */
export const FACT_FIELDS = ['availability', 'hoursPerWeek', 'travelTimeMin'] as const;
export type FactField = (typeof FACT_FIELDS)[number];

export const summarySchema = candidateFactsSchema.extend({
  text: z.string(),
  /** `text` without the candidate facts, which replaces it once the owner corrects one. */
  textWithoutFacts: z.string(),
  agreements: z.array(z.string()),
  /** One span per entry of `agreements`, in the same order. */
  agreementEvidence: z.array(transcriptSpanSchema),
  openQuestions: z.array(z.object({ text: z.string(), evidence: transcriptSpanSchema })),
  evidence: z.object({
    availability: transcriptSpanSchema.optional(),
    hoursPerWeek: transcriptSpanSchema.optional(),
    travelTimeMin: transcriptSpanSchema.optional(),
  }),
});
export type Summary = z.infer<typeof summarySchema>;

/** An absent key leaves the extracted value in effect; null corrects it to "not discussed". */
export const summaryCorrectionsSchema = summarySchema
  .pick({ availability: true, hoursPerWeek: true, travelTimeMin: true, text: true })
  .partial();
export type SummaryCorrections = z.infer<typeof summaryCorrectionsSchema>;

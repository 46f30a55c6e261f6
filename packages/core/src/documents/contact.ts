import { z } from 'zod';

import { baseDocumentSchema, dateTimeSchema, languageSchema } from './fields';
import { candidateFactsSchema } from './summary';

export const contactKindSchema = z.enum(['candidate', 'client']);
export type ContactKind = z.infer<typeof contactKindSchema>;

export const contactSchema = baseDocumentSchema.extend({
  ownerId: z.string(),
  kind: contactKindSchema,
  name: z.string(),
  company: z.string().nullable(),
  /** E.164 numbers. One-tap calls and AI calls dial the first. */
  phones: z.tuple([z.string()], z.string()),
  email: z.string().nullable(),
  notes: z.string(),
  /** The language of AI calls; null selects the organization's language. */
  language: languageSchema.nullable(),
  searchKey: z.string(),
  /** The newest non-null value of each fact, from summaries and their corrections. */
  latestFacts: candidateFactsSchema.nullable(),
  deletedAt: dateTimeSchema.nullable(),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
});
export type Contact = z.infer<typeof contactSchema>;

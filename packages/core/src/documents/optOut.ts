import { z } from 'zod';

import { baseDocumentSchema, dateTimeSchema } from './fields';

/** Blocks AI calls to one number. The id is that number in E.164 format. */
export const optOutSchema = baseDocumentSchema.extend({
  callId: z.string(),
  createdAt: dateTimeSchema,
  /** Set when an admin clears the opt-out. */
  deletedAt: dateTimeSchema.nullable(),
});
export type OptOut = z.infer<typeof optOutSchema>;

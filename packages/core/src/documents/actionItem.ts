import { z } from 'zod';

import { baseDocumentSchema, dateTimeSchema, localDateSchema } from './fields';
import { transcriptSpanSchema } from './transcript';

export const assigneeSchema = z.enum(['user', 'remote', 'both']);
export type Assignee = z.infer<typeof assigneeSchema>;

export const actionItemSchema = baseDocumentSchema.extend({
  ownerId: z.string(),
  callId: z.string(),
  contactId: z.string().nullable(),
  text: z.string(),
  assignee: assigneeSchema,
  dueDate: localDateSchema.nullable(),
  done: z.boolean(),
  source: z.enum(['ai', 'user']),
  /** Null when `source` is `user`. */
  evidence: transcriptSpanSchema.nullable(),
  deletedAt: dateTimeSchema.nullable(),
  createdAt: dateTimeSchema,
  /** The time of the owner's last edit; null for an extracted item that was never edited. */
  updatedAt: dateTimeSchema.nullable(),
});
export type ActionItem = z.infer<typeof actionItemSchema>;

export function isActionItemOpen(item: ActionItem): boolean {
  return !item.done && item.deletedAt === null;
}

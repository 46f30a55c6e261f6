import type { DocumentsByCollection } from '@callega/core/documents';
import { z } from 'zod';

/** An undefined `baseValue` or `value` is an absent field. */
const fieldChangeSchema = z.object({
  /** A field name, or `field.key` for an entry of a map field. */
  path: z.string(),
  /** The value that the user saw before the edit. */
  baseValue: z.unknown().optional(),
  value: z.unknown().optional(),
});

const documentKeySchema = z.object({
  collectionName: z.enum(['users', 'contacts', 'calls', 'actionItems', 'aiTasks']),
  documentId: z.string(),
});
export type DocumentKey = z.infer<typeof documentKeySchema>;
export type EditableCollectionName = DocumentKey['collectionName'];
export type EditableDocument = DocumentsByCollection[EditableCollectionName];

const documentWriteSchema = z.discriminatedUnion('type', [
  documentKeySchema.extend({ type: z.literal('create'), fields: z.looseObject({}) }),
  documentKeySchema.extend({ type: z.literal('update'), changes: z.array(fieldChangeSchema) }),
]);
export type DocumentWrite = z.infer<typeof documentWriteSchema>;
export type CreateWrite = Extract<DocumentWrite, { type: 'create' }>;
export type UpdateWrite = Extract<DocumentWrite, { type: 'update' }>;

/** One user action. Queued edits outlive app updates, so this format must stay readable. */
export const queuedEditSchema = z.object({
  sequenceNumber: z.int(),
  /** The phone's time of the edit. */
  editedAtMs: z.number(),
  /** Committed atomically. The first write targets the document that the user acted on. */
  writes: z.tuple([documentWriteSchema], documentWriteSchema),
});
export type QueuedEdit = z.infer<typeof queuedEditSchema>;

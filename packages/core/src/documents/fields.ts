import { z } from 'zod';

/** Converts a Firestore Timestamp, an ISO string or Unix milliseconds to a Date. */
function convertToDate(value: unknown): unknown {
  if (typeof value === 'string' || typeof value === 'number') return new Date(value);
  if (typeof value === 'object' && value !== null && 'toDate' in value) {
    return (value as { toDate(): Date }).toDate();
  }
  return value;
}

export const dateTimeSchema = z.preprocess(convertToDate, z.date());

/** A calendar date in the organization's time zone, as YYYY-MM-DD. */
export const localDateSchema = z.iso.date();

/** A document id. The pattern excludes "/", so an id is always one path segment. */
export const idSchema = z.string().regex(/^[\w-]{1,128}$/);

/** A phone number in E.164 format. */
export const phoneNumberSchema = z.string().regex(/^\+[1-9]\d{4,14}$/);

export const languageSchema = z.enum(['en', 'nl']);
export type Language = z.infer<typeof languageSchema>;

/** Fields of every document below an organization. */
export const baseDocumentSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  /** The server time of the last write. Listeners use it as their cursor. */
  serverUpdatedAt: dateTimeSchema,
});

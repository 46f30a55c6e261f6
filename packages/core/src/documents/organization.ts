import { z } from 'zod';

import { dateTimeSchema, languageSchema, phoneNumberSchema } from './fields';

const clockTimeSchema = z.iso.time({ precision: -1 });

/** One weekday (1 is Monday). `start` is inclusive and `end` exclusive, both as HH:mm. */
const callingWindowDaySchema = z
  .object({ weekday: z.int().min(1).max(7), start: clockTimeSchema, end: clockTimeSchema })
  .refine((day) => day.start < day.end, { error: 'End must be later than start', path: ['end'] });
export type CallingWindowDay = z.infer<typeof callingWindowDaySchema>;

export const callingWindowSchema = z
  .array(callingWindowDaySchema)
  .refine((days) => new Set(days.map((day) => day.weekday)).size === days.length, {
    error: 'callingWindow must list each weekday at most once',
  });

export const organizationSchema = z.object({
  id: z.string(),
  name: z.string(),
  businessNumber: phoneNumberSchema,
  timeZone: z.string(),
  language: languageSchema,
  subscriptionActive: z.boolean(),
  callingWindow: callingWindowSchema,
  /** Display names of the current members, by user id. */
  memberNames: z.record(z.string(), z.string()),
  serverUpdatedAt: dateTimeSchema,
});
export type Organization = z.infer<typeof organizationSchema>;

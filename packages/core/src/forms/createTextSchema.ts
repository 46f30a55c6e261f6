import { z } from 'zod';

/** Trimmed text whose error names the limit. Fields never cut off pasted text. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en')} characters`);
}

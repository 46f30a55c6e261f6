import type { z } from 'zod';

/** Returns undefined when `json` is absent, malformed or does not match `schema`. */
export function parseStoredValue<Value>(
  schema: z.ZodType<Value>,
  json: string | null,
): Value | undefined {
  if (json === null) return undefined;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

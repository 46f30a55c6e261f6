import { z } from 'zod';

import { DEFAULT_BASE_PORT } from '../shared/ports';
import { StartupError } from './StartupError';

const MIN_BASE_PORT = 1024;
const MAX_BASE_PORT = 65_000;

const basePortSchema = z.coerce.number().int().min(MIN_BASE_PORT).max(MAX_BASE_PORT);

export function readBasePort(defaultPort = DEFAULT_BASE_PORT): number {
  const input = process.env.CALLEGA_BASE_PORT || defaultPort;
  const result = basePortSchema.safeParse(input);
  if (!result.success) {
    throw new StartupError(
      `CALLEGA_BASE_PORT must be an integer from ${MIN_BASE_PORT} to ${MAX_BASE_PORT}, received ${input}`,
    );
  }
  return result.data;
}

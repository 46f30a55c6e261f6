import { useNow } from '@callega/mobile/src/hooks/useNow';

/** Short, so that a change of the dev clock shows at once. */
const REFRESH_INTERVAL_MS = 250;

export function useDevTime(): Date {
  return useNow(REFRESH_INTERVAL_MS);
}

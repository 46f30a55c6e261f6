import type { KeyValueStorage } from '../../services/KeyValueStorage';

/** Increment when a document schema or the cache format changes. The queue is not affected. */
const CACHE_VERSION = 1;

export const CACHE_ROOT_PREFIX = 'callega/cache/';

interface UserScope {
  orgId: string;
  userId: string;
}

export function getCachePrefix({ orgId, userId }: UserScope): string {
  return `${CACHE_ROOT_PREFIX}v${CACHE_VERSION}/${orgId}/${userId}/`;
}

export function getQueuePrefix({ orgId, userId }: UserScope): string {
  return `callega/queue/${orgId}/${userId}/`;
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

export async function removeKeys(
  storage: KeyValueStorage,
  prefix: string,
  shouldKeep: (key: string) => boolean = () => false,
): Promise<void> {
  const keys = (await listKeys(storage, prefix)).filter((key) => !shouldKeep(key));
  if (keys.length > 0) await storage.multiRemove(keys);
}

import { z } from 'zod';

import type { KeyValueStorage } from '../../services/KeyValueStorage';

const USER_ID_KEY = 'session/userId';
const ORG_ID_KEY = 'session/orgId';

/** A member who signed in while the subscription was active. */
export const sessionSchema = z.object({ userId: z.string(), orgId: z.string() });
export type Session = z.infer<typeof sessionSchema>;

export async function loadSession(storage: KeyValueStorage): Promise<Session | null> {
  const [userId, orgId] = await Promise.all([
    storage.getItem(USER_ID_KEY),
    storage.getItem(ORG_ID_KEY),
  ]);
  return userId === null || orgId === null ? null : { userId, orgId };
}

export function saveSession(storage: KeyValueStorage, session: Session): Promise<void> {
  return storage.multiSet([
    [USER_ID_KEY, session.userId],
    [ORG_ID_KEY, session.orgId],
  ]);
}

export function deleteSession(storage: KeyValueStorage): Promise<void> {
  return storage.multiRemove([USER_ID_KEY, ORG_ID_KEY]);
}

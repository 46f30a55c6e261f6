import type { NotificationData } from '@callega/core/api';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection } from '../../platform/firestore';
import type { Dependencies } from '../../services/Dependencies';
import { loadNotificationText } from './loadNotificationText';
import { pushToUser } from './pushToUser';

interface NotificationRequest {
  orgId: string;
  userId: string;
  data: NotificationData;
}

async function countCallsNeedingAttention(
  firestore: Firestore,
  orgId: string,
  userId: string,
): Promise<number> {
  const snapshot = await getCollection(firestore, orgId, 'calls')
    .where('userId', '==', userId)
    .where('needsAttention', '==', true)
    .count()
    .get();
  return snapshot.data().count;
}

/** Sends a visible notification whose badge is the user's "Needs you" count. Never rejects. */
export function notifyUser(
  { firestore, pushSender }: Dependencies,
  { orgId, userId, data }: NotificationRequest,
): Promise<void> {
  const recipient = { orgId, userId, tokenField: 'notificationToken' } as const;
  return pushToUser(firestore, recipient, async (target) => {
    const [text, badgeCount] = await Promise.all([
      loadNotificationText(firestore, orgId, data),
      countCallsNeedingAttention(firestore, orgId, userId),
    ]);
    return pushSender.sendNotification(target, { ...text, badgeCount, data });
  });
}

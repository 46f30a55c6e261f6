import { z } from 'zod';

import { idSchema } from '../documents';

/** The data of a visible notification: what happened, and the document that a tap opens. */
export const notificationDataSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('missedCall'), callId: idSchema }),
  z.object({ type: z.literal('processingFailed'), callId: idSchema }),
  z.object({ type: z.literal('taskReturned'), taskId: idSchema }),
]);
export type NotificationData = z.infer<typeof notificationDataSchema>;

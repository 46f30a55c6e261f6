import { z } from 'zod';

import { baseDocumentSchema } from './fields';

export const userSchema = baseDocumentSchema.extend({
  email: z.string(),
  displayName: z.string(),
  isAdmin: z.boolean(),
  /** The token that rings the phone: PushKit on iOS, FCM on Android. */
  deviceCallToken: z.string().nullable(),
  /** The token for visible notifications: APNs on iOS, FCM on Android. */
  notificationToken: z.string().nullable(),
  platform: z.enum(['ios', 'android']).nullable(),
});
export type User = z.infer<typeof userSchema>;
export type DevicePlatform = NonNullable<User['platform']>;

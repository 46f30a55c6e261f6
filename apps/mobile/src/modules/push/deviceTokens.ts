import type { User } from '@callega/core/documents';

import { callFunction } from '../../services/callFunction';
import type { Services } from '../../services/Services';

const REGISTERED_TOKENS_KEY = 'push/registeredTokens';

type DeviceTokens = Pick<User, 'deviceCallToken' | 'notificationToken' | 'platform'>;

/** Returns this device's tokens, and keeps them in storage until they are released. */
export async function registerDeviceTokens({
  pushService,
  storage,
}: Services): Promise<DeviceTokens> {
  const deviceCallToken = await pushService.register();
  const notificationToken = await pushService.getNotificationToken();
  const tokens = [deviceCallToken, notificationToken].filter((token) => token !== null);
  await storage.setItem(REGISTERED_TOKENS_KEY, JSON.stringify(tokens));
  return { deviceCallToken, notificationToken, platform: pushService.platform };
}

/** Needs no session, so a phone that signed out offline stops ringing once it reconnects. */
export async function releaseDeviceTokens({ functions, storage }: Services): Promise<void> {
  const tokensJson = await storage.getItem(REGISTERED_TOKENS_KEY);
  if (tokensJson === null) return;
  await callFunction(functions, 'releasePushTokens', {
    tokens: JSON.parse(tokensJson) as string[],
  });
  await storage.multiRemove([REGISTERED_TOKENS_KEY]);
}

import { createGatewayClient, type GatewayClient } from '@callega/gateway/src/gatewayClient';

import { getFunctionUrl } from '../shared/ports';
import { DEV_SETTINGS } from '../shared/settings';

export function createDevGatewayClient(basePort: number): GatewayClient {
  return createGatewayClient({
    url: getFunctionUrl(basePort, 'handleGatewayEvent'),
    secret: DEV_SETTINGS.gatewaySecret,
  });
}

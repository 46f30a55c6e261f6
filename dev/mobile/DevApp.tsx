import { App } from '@callega/mobile/src/App';
import { routes } from '@callega/mobile/src/routes';
import { type ReactElement, use } from 'react';
import { Platform } from 'react-native';

import { DevControls } from './controls/DevControls';
import type { DevServices } from './createDevServices';
import { NotificationBanner } from './NotificationBanner';

/** Read once, because the router drops the query string at the first navigation. */
const ARE_CONTROLS_HIDDEN =
  Platform.OS === 'web' && new URLSearchParams(location.search).get('controls') === 'hidden';

export function DevApp({
  servicesPromise,
}: {
  servicesPromise: Promise<DevServices>;
}): ReactElement {
  const services = use(servicesPromise);
  return (
    <App services={services} routes={routes}>
      {!ARE_CONTROLS_HIDDEN && <NotificationBanner pushService={services.pushService} />}
      {!ARE_CONTROLS_HIDDEN && <DevControls services={services} />}
    </App>
  );
}

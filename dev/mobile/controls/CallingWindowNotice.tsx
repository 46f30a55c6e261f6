import {
  getOrganizationPath,
  type Organization,
  organizationSchema,
} from '@callega/core/documents';
import { getWindowStatus } from '@callega/core/scheduling';
import { Notice } from '@callega/mobile/src/components';
import { doc, getDoc } from 'firebase/firestore';
import { type ReactElement, useCallback } from 'react';

import type { DevServices } from '../createDevServices';
import { formatClockTime } from './clockPresets';
import type { OrganizationControlProps } from './OrganizationControlProps';
import { useDevTime } from './useDevTime';
import { showRequestError, useRequest } from './useRequest';

async function loadOrganization(
  services: DevServices,
  orgId: string,
): Promise<Organization | null> {
  if (!services.networkService.isOnline()) return null;
  const snapshot = await getDoc(doc(services.firestore, getOrganizationPath(orgId)));
  return organizationSchema.parse(snapshot.data());
}

/** Outside the calling window, offers to move the clock to its next start. */
export function CallingWindowNotice({
  services,
  orgId,
  onSkip,
}: OrganizationControlProps & { onSkip(): void }): ReactElement | null {
  const now = useDevTime();
  const [organization] = useRequest(
    useCallback(() => loadOrganization(services, orgId), [services, orgId]),
  );
  const status = organization && getWindowStatus({ ...organization, now });
  if (!status || status.isOpen || status.opensAt === null) return null;
  const { opensAt } = status;

  function skipAhead(): void {
    services.devClient.setClock({ time: opensAt.toISOString() }).catch(showRequestError);
    onSkip();
  }

  return (
    <Notice
      icon="clock"
      title="Outside calling hours"
      message={`AI tasks wait until ${formatClockTime(opensAt)}.`}
      action={{ label: 'Skip ahead', onPress: skipAhead }}
    />
  );
}

import { type ReactElement, useCallback } from 'react';

import { ChipsField } from './ChipsField';
import type { OrganizationControlProps } from './OrganizationControlProps';
import { showRequestError, useRequest } from './useRequest';

const SUBSCRIPTION_OPTIONS = [
  { value: true, label: 'Active' },
  { value: false, label: 'Lapsed' },
];

export function SubscriptionControl({
  services,
  orgId,
}: OrganizationControlProps): ReactElement | null {
  const { devClient } = services;
  const [organization, setOrganization] = useRequest(
    useCallback(() => devClient.getOrganization({ orgId }), [devClient, orgId]),
  );

  function setSubscriptionActive(subscriptionActive: boolean): void {
    devClient
      .updateOrganization({ orgId, subscriptionActive })
      .then(setOrganization, showRequestError);
  }

  if (organization === undefined) return null;
  return (
    <ChipsField
      label="Subscription"
      detail={organization.name}
      options={SUBSCRIPTION_OPTIONS}
      value={organization.subscriptionActive}
      onChange={setSubscriptionActive}
    />
  );
}

import type { DevServices } from '../createDevServices';

/** The props of a control that applies to the signed-in member's organization. */
export interface OrganizationControlProps {
  services: DevServices;
  orgId: string;
}

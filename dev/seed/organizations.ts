import type { OrganizationFields } from '../shared/devApi';
import { DEV_TIME_ZONE } from '../shared/settings';

const SANNE = { email: 'sanne@noordtalent.example', displayName: 'Sanne Verhoeven' };
export const THOMAS = { email: 'thomas@noordtalent.example', displayName: 'Thomas de Wit' };

export const AGENCY: OrganizationFields = {
  orgId: 'noord-talent',
  name: 'Noord Talent',
  businessNumber: '+31201234567',
  timeZone: DEV_TIME_ZONE,
  language: 'en',
  subscriptionActive: true,
  admin: SANNE,
  recruiters: [THOMAS],
};

export const EMPTY_ORGANIZATION: OrganizationFields = {
  orgId: 'kade-werk',
  name: 'Kade Werk',
  businessNumber: '+31107654321',
  timeZone: DEV_TIME_ZONE,
  language: 'en',
  subscriptionActive: true,
  admin: { email: 'noor@kadewerk.example', displayName: 'Noor Hendriks' },
  recruiters: [],
};

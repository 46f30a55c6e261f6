import type { CountryCode } from 'libphonenumber-js/max';

import { formatPhoneNumber } from '../contacts';
import type { Contact } from '../documents';

export const PRIVATE_NUMBER_LABEL = 'Private number';

/** Names the other party of a call. A null `remoteNumber` was withheld. */
export function getRemotePartyName(
  contact: Pick<Contact, 'name' | 'deletedAt'> | undefined,
  remoteNumber: string | null,
  defaultCountry: CountryCode,
): string {
  if (contact !== undefined) return contact.deletedAt === null ? contact.name : 'Deleted contact';
  if (remoteNumber === null) return PRIVATE_NUMBER_LABEL;
  return formatPhoneNumber(remoteNumber, defaultCountry);
}

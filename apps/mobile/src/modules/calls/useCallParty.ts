import { getRemotePartyName } from '@callega/core/calls';
import { getFirstName } from '@callega/core/contacts';
import type { Call, Contact } from '@callega/core/documents';

import { useDocument } from '../../sync';
import { useLocale } from '../organization/LocaleContext';

export interface CallParty {
  /** The contact's name, a formatted number, "Deleted contact" or "Private number". */
  name: string;
  /** Labels the party as a speaker or an assignee. */
  shortName: string;
  /** Undefined for an unknown number and for a deleted contact. */
  contact?: Contact;
}

export function useCallParty({
  contactId,
  remoteNumber,
}: Pick<Call, 'contactId' | 'remoteNumber'>): CallParty {
  const { defaultCountry } = useLocale();
  const contact = useDocument('contacts', contactId);
  const name = getRemotePartyName(contact, remoteNumber, defaultCountry);
  return contact?.deletedAt === null
    ? { name, shortName: getFirstName(name), contact }
    : { name, shortName: 'Other party' };
}

import { type CountryCode, formatPhoneNumber } from '@callega/core/contacts';
import type { Contact, ContactKind, Language } from '@callega/core/documents';

import { joinDetails } from '../../formatting/text';
import { formatAmounts } from '../calls/summaryFields';

export const CONTACT_KIND_LABELS: Record<ContactKind, string> = {
  candidate: 'Candidate',
  client: 'Client',
};

export const LANGUAGE_LABELS: Record<Language, string> = { en: 'English', nl: 'Dutch' };

/** Returns the kind and then the known hours and travel time, else the company, else the number. */
export function getContactSubtitle(contact: Contact, defaultCountry: CountryCode): string {
  const facts = contact.latestFacts && formatAmounts(contact.latestFacts);
  const detail = facts || (contact.company ?? formatPhoneNumber(contact.phones[0], defaultCountry));
  return joinDetails(CONTACT_KIND_LABELS[contact.kind], detail);
}

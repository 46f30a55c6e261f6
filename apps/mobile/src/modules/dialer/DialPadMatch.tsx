import { formatPhoneNumber, normalizePhoneNumber, searchContacts } from '@callega/core/contacts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Pill, PillButton } from '../../components';
import { joinDetails } from '../../formatting/text';
import { useMember } from '../../sync';
import { findContactByNumber } from '../contacts/findContactByNumber';
import { useSortedContacts } from '../contacts/useSortedContacts';
import { useLocale } from '../organization/LocaleContext';

const MIN_MATCH_LENGTH = 4;

interface DialPadMatchProps {
  digits: string;
  onSelectNumber(phoneNumber: string): void;
}

/** Names the contact that has the typed number, completes a partial one, or offers to save it. */
export function DialPadMatch({ digits, onSelectNumber }: DialPadMatchProps): ReactElement | null {
  const contacts = useSortedContacts();
  const { defaultCountry } = useLocale();
  const { subscriptionActive } = useMember().organization;
  if (digits.length < MIN_MATCH_LENGTH || /[*#]/.test(digits)) return null;

  const phoneNumber = normalizePhoneNumber(digits, defaultCountry);
  if (phoneNumber !== null) {
    const exactMatch = findContactByNumber(contacts, phoneNumber);
    if (exactMatch) return <Pill text={exactMatch.name} />;
    if (!subscriptionActive) return null;
    return (
      <PillButton
        label="Add to contacts"
        text="Add to contacts"
        icon="addContact"
        onPress={() => router.navigate({ pathname: '/contact/new', params: { phoneNumber } })}
      />
    );
  }

  const [contact] = searchContacts(contacts, digits, defaultCountry);
  const numberKeys = contact?.phones.map((searchKey) => ({ searchKey })) ?? [];
  const [matchingKey] = searchContacts(numberKeys, digits, defaultCountry);
  if (!contact || !matchingKey) return null;
  const formattedNumber = formatPhoneNumber(matchingKey.searchKey, defaultCountry);
  return (
    <PillButton
      label={`Use the number of ${contact.name}`}
      text={joinDetails(contact.name, formattedNumber)}
      onPress={() => onSelectNumber(formattedNumber)}
    />
  );
}

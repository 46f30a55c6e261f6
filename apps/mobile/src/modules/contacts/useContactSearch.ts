import { searchContacts } from '@callega/core/contacts';
import type { Contact, ContactKind } from '@callega/core/documents';
import { useMemo } from 'react';

import { useLocale } from '../organization/LocaleContext';
import { useSortedContacts } from './useSortedContacts';

/** A null `kind` matches candidates and clients. */
export function useContactSearch(query: string, kind: ContactKind | null): readonly Contact[] {
  const contacts = useSortedContacts();
  const { defaultCountry } = useLocale();
  return useMemo(
    () =>
      searchContacts(contacts, query, defaultCountry).filter(
        (contact) => kind === null || contact.kind === kind,
      ),
    [contacts, defaultCountry, kind, query],
  );
}

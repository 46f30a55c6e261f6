import type { Contact } from '@callega/core/documents';
import { useMemo } from 'react';

import { useDocuments } from '../../sync';

/** Returns the contacts that are not deleted, ordered by name without regard to case or accents. */
export function useSortedContacts(): readonly Contact[] {
  const contacts = useDocuments('contacts');
  return useMemo(
    () =>
      contacts
        .filter((contact) => contact.deletedAt === null)
        .sort((left, right) => (left.searchKey < right.searchKey ? -1 : 1)),
    [contacts],
  );
}

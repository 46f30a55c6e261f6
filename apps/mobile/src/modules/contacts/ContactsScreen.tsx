import type { Contact, ContactKind } from '@callega/core/documents';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CardList,
  Chips,
  EmptyState,
  IconButton,
  Screen,
  SearchField,
  TabHeader,
} from '../../components';
import { GUTTER, spacing } from '../../theme';
import { SyncGate } from '../organization/SyncGate';
import { useSubscriptionGuard } from '../organization/useSubscriptionGuard';
import { ContactRow } from './ContactRow';
import { openNewContact } from './openNewContact';
import { useContactSearch } from './useContactSearch';

const KIND_OPTIONS = [
  { value: null, label: 'All' },
  { value: 'candidate', label: 'Candidates' },
  { value: 'client', label: 'Clients' },
] as const;

const renderRow = (contact: Contact): ReactElement => <ContactRow contact={contact} />;

export function ContactsScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<ContactKind | null>(null);
  const contacts = useContactSearch(query, kind);
  const sections = useMemo(() => [{ key: 'contacts', items: contacts }], [contacts]);
  // A search without a result fills in the new contact's number or name.
  const addContact = useSubscriptionGuard(() => openNewContact(contacts.length === 0 ? query : ''));
  const addAction = { label: 'Add contact', icon: 'addContact', onPress: addContact } as const;

  const emptyState =
    query.trim() === '' ? (
      <EmptyState
        illustration="contact"
        title={`Add your first ${kind ?? 'contact'}`}
        message="Candidates and clients share one list, and each is one tap away."
        action={addAction}
      />
    ) : (
      <EmptyState
        illustration="search"
        title="No contacts found"
        message="Try another part of the name, company or number."
        action={addAction}
      />
    );

  return (
    <Screen>
      <TabHeader title="Contacts">
        <IconButton label="New contact" icon="add" tone="primary" onPress={addContact} />
      </TabHeader>
      <View style={styles.filters}>
        <SearchField
          label="Search contacts"
          placeholder="Name, company or number"
          onSearch={setQuery}
        />
        <Chips label="Filter contacts" options={KIND_OPTIONS} value={kind} onChange={setKind} />
      </View>
      <SyncGate subject="The contact list">
        <CardList
          filterKey={`${kind}:${query}`}
          sections={sections}
          renderRow={renderRow}
          emptyState={emptyState}
        />
      </SyncGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingVertical: spacing.xs },
});

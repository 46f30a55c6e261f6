import type { Contact } from '@callega/core/documents';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Divider, EmptyState, layout, ListRow, Pill, SearchField, Sheet } from '../../components';
import { ContactAvatar } from '../contacts/ContactAvatar';
import { getContactSubtitle } from '../contacts/contactDescriptions';
import { openNewContact } from '../contacts/openNewContact';
import { useContactSearch } from '../contacts/useContactSearch';
import { useLocale } from '../organization/LocaleContext';
import { useOpenTask } from './useOpenTask';
import { useOptedOutNumbers } from './useOptedOutNumbers';

function CandidateRow({ contact, onPress }: { contact: Contact; onPress(): void }): ReactElement {
  const { defaultCountry } = useLocale();
  const openTask = useOpenTask(contact.id);
  const isOptedOut = useOptedOutNumbers(contact).length > 0;
  return (
    <ListRow
      title={contact.name}
      subtitle={getContactSubtitle(contact, defaultCountry)}
      maxLineCount={1}
      leading={<ContactAvatar contact={contact} />}
      detail={
        isOptedOut ? (
          <Pill text="Opted out" tone="warning" />
        ) : (
          openTask && <Pill text="Open task" tone="ai" />
        )
      }
      onPress={onPress}
    />
  );
}

interface CandidatePickerProps {
  onSelect(contactId: string): void;
  onClose(): void;
}

export function CandidatePicker({ onSelect, onClose }: CandidatePickerProps): ReactElement {
  // Sheet unmounts its children while the contact form covers it, so `query` is kept here.
  const [query, setQuery] = useState('');
  const candidates = useContactSearch(query, 'candidate');
  return (
    <Sheet title="Choose a candidate" hasList onClose={onClose}>
      <View style={layout.gutter}>
        <SearchField
          label="Search candidates"
          placeholder="Name or number"
          initialQuery={query}
          onSearch={setQuery}
        />
      </View>
      <FlashList
        data={candidates}
        keyExtractor={(contact) => contact.id}
        renderItem={({ item }) => <CandidateRow contact={item} onPress={() => onSelect(item.id)} />}
        ItemSeparatorComponent={Divider}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title="No candidates found"
            message="Your digital colleague calls candidates from your contacts."
            action={{
              label: 'Add contact',
              icon: 'addContact',
              onPress: () => openNewContact(query),
            }}
          />
        }
      />
    </Sheet>
  );
}

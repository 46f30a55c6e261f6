import type { Call, Contact } from '@callega/core/documents';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CardList,
  IconButton,
  IconTile,
  layout,
  ListRow,
  RowCard,
  Screen,
  ScreenHeader,
  Section,
  TextButton,
} from '../../components';
import { useDocument, useOlderCalls } from '../../sync';
import { spacing } from '../../theme';
import { OptOutNotice } from '../ai-tasks/OptOutNotice';
import { TaskCard } from '../ai-tasks/TaskCard';
import { useOpenTask } from '../ai-tasks/useOpenTask';
import { OlderCallsFooter } from '../calls/OlderCallsFooter';
import { useSortedCalls } from '../calls/useSortedCalls';
import { ColleagueNotice } from '../organization/ColleagueNotice';
import { useOwnership } from '../organization/useOwnership';
import { ContactActions } from './ContactActions';
import { ContactCallRow } from './ContactCallRow';
import { ContactFieldList } from './ContactFieldList';
import { ContactHero } from './ContactHero';
import { MissingContactScreen } from './MissingContactScreen';

const FIRST_PAGE_SIZE = 5;
const NEXT_PAGE_SIZE = 20;

const renderRow = (call: Call): ReactElement => <ContactCallRow call={call} />;

function ContactDetail({ contact }: { contact: Contact }): ReactElement {
  const { canEdit } = useOwnership(contact.ownerId);
  const openTask = useOpenTask(contact.id);
  const calls = useSortedCalls().filter((call) => call.contactId === contact.id);
  const olderCalls = useOlderCalls(contact.id);
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const hasMoreCalls = calls.length > visibleCount || olderCalls.hasMore;

  function showMoreCalls(): void {
    const newVisibleCount = visibleCount + NEXT_PAGE_SIZE;
    setVisibleCount(newVisibleCount);
    if (newVisibleCount >= calls.length) olderCalls.loadMore();
  }

  const header = (
    <View style={[layout.gutter, layout.column, styles.header]}>
      <ContactHero contact={contact} />
      <ContactActions contact={contact} />
      <ColleagueNotice ownerId={contact.ownerId} subject="contact" />
      <OptOutNotice contact={contact} />
      {openTask && (
        <Section title="Open task">
          <TaskCard task={openTask} />
        </Section>
      )}
    </View>
  );

  const footer = (
    <>
      <OlderCallsFooter olderCalls={olderCalls} />
      <View style={[layout.gutter, layout.column]}>
        {hasMoreCalls && <TextButton label="Show older calls" onPress={showMoreCalls} />}
        {!hasMoreCalls && calls.length === 0 && (
          <RowCard>
            <ListRow
              title="No calls yet"
              subtitle="Each call shows up here with its summary."
              leading={<IconTile icon="phone" tone="neutral" />}
            />
          </RowCard>
        )}
        <ContactFieldList contact={contact} />
      </View>
    </>
  );

  const historyHeader = {
    title: 'Call history',
    detail: calls.length > 0 ? String(calls.length) : undefined,
  };
  return (
    <Screen>
      <ScreenHeader>
        {canEdit && (
          <IconButton
            label="Edit contact"
            icon="edit"
            tone="surface"
            onPress={() => router.navigate(`/contact/${contact.id}/edit`)}
          />
        )}
      </ScreenHeader>
      <CardList
        sections={[{ key: 'history', header: historyHeader, items: calls.slice(0, visibleCount) }]}
        renderRow={renderRow}
        header={header}
        footer={footer}
      />
    </Screen>
  );
}

export function ContactDetailScreen({ contactId }: { contactId: string }): ReactElement {
  const contact = useDocument('contacts', contactId);
  return contact?.deletedAt === null ? (
    <ContactDetail contact={contact} />
  ) : (
    <MissingContactScreen />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});

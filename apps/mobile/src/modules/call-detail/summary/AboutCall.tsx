import type { Call } from '@callega/core/documents';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Chevron, IconTile, ListRow, RowCard, Section } from '../../../components';
import { formatDayAndTime } from '../../../formatting/dates';
import { useMember } from '../../../sync';
import { useCallParty } from '../../calls/useCallParty';
import { ContactRow } from '../../contacts/ContactRow';
import { useLocale } from '../../organization/LocaleContext';
import { useOwnership } from '../../organization/useOwnership';
import { DeleteRecordingRow } from './DeleteRecordingRow';

/** The call's contact and the state of its recording. */
export function AboutCall({ call }: { call: Call }): ReactElement | null {
  const locale = useLocale();
  const { subscriptionActive } = useMember().organization;
  const { contact, name } = useCallParty(call);
  const { canEdit } = useOwnership(call.userId);
  const { remoteNumber: phoneNumber, recordingDeletedAt } = call;

  const canCreateContact = subscriptionActive && call.contactId === null && phoneNumber !== null;
  const canDeleteRecording = canEdit && call.status === 'completed' && recordingDeletedAt === null;
  if (!contact && !canCreateContact && !canDeleteRecording && recordingDeletedAt === null)
    return null;

  return (
    <Section title="This call">
      <RowCard>
        {contact && <ContactRow contact={contact} />}
        {canCreateContact && (
          <ListRow
            title="Create contact"
            subtitle={`Saves ${name} with its earlier calls`}
            leading={<IconTile icon="addContact" />}
            trailing={<Chevron />}
            onPress={() => router.navigate({ pathname: '/contact/new', params: { phoneNumber } })}
          />
        )}
        {canDeleteRecording && <DeleteRecordingRow callId={call.id} />}
        {recordingDeletedAt !== null && (
          <ListRow
            title="Recording deleted"
            subtitle={formatDayAndTime(recordingDeletedAt, locale)}
            leading={<IconTile icon="delete" tone="neutral" />}
          />
        )}
      </RowCard>
    </Section>
  );
}

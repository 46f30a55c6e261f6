import { formatPhoneNumber } from '@callega/core/contacts';
import type { Call } from '@callega/core/documents';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconTile, ListRow, RowCard, Section } from '../../../components';
import { formatDayAndTime } from '../../../formatting/dates';
import { joinDetails } from '../../../formatting/text';
import { useMember } from '../../../sync';
import { useCallParty } from '../../calls/useCallParty';
import { ContactAvatar } from '../../contacts/ContactAvatar';
import { CONTACT_KIND_LABELS } from '../../contacts/contactDescriptions';
import { CallButton } from '../../dialer/CallButton';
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
  if (!contact && !canCreateContact && !canDeleteRecording && recordingDeletedAt === null) {
    return null;
  }

  const callButton = <CallButton contactId={call.contactId} remoteNumber={phoneNumber} />;
  return (
    <Section title="This call">
      <RowCard>
        {contact && (
          <ListRow
            title={name}
            subtitle={joinDetails(
              CONTACT_KIND_LABELS[contact.kind],
              phoneNumber && formatPhoneNumber(phoneNumber, locale.defaultCountry),
            )}
            leading={<ContactAvatar contact={contact} />}
            trailingControl={callButton}
            onPress={() => router.navigate(`/contact/${contact.id}`)}
          />
        )}
        {canCreateContact && (
          <ListRow
            title="Create contact"
            subtitle={name}
            leading={<IconTile icon="addContact" />}
            trailingControl={callButton}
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

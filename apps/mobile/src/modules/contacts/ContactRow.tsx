import type { Contact } from '@callega/core/documents';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { IconButton, ListRow } from '../../components';
import { usePlaceCall } from '../dialer/usePlaceCall';
import { useLocale } from '../organization/LocaleContext';
import { PendingSyncIcon } from '../organization/PendingSyncIcon';
import { ContactAvatar } from './ContactAvatar';
import { getContactSubtitle } from './contactDescriptions';

export const ContactRow = memo(function ContactRow({
  contact,
}: {
  contact: Contact;
}): ReactElement {
  const { defaultCountry } = useLocale();
  const placeCall = usePlaceCall();
  return (
    <ListRow
      title={contact.name}
      subtitle={getContactSubtitle(contact, defaultCountry)}
      maxLineCount={1}
      leading={<ContactAvatar contact={contact} />}
      trailing={<PendingSyncIcon collectionName="contacts" documentId={contact.id} />}
      trailingControl={
        <IconButton
          label={`Call ${contact.name}`}
          icon="phone"
          tone="accent"
          weight="fill"
          onPress={() => placeCall(contact.phones[0], contact)}
        />
      }
      onPress={() => router.navigate(`/contact/${contact.id}`)}
    />
  );
});

import type { Contact } from '@callega/core/documents';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { ListRow } from '../../components';
import { CallButton } from '../dialer/CallButton';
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
  return (
    <ListRow
      title={contact.name}
      subtitle={getContactSubtitle(contact, defaultCountry)}
      maxLineCount={1}
      leading={<ContactAvatar contact={contact} />}
      trailing={<PendingSyncIcon collectionName="contacts" documentId={contact.id} />}
      trailingControl={<CallButton contactId={contact.id} remoteNumber={contact.phones[0]} />}
      onPress={() => router.navigate(`/contact/${contact.id}`)}
    />
  );
});

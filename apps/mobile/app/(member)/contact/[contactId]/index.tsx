import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ContactDetailScreen } from '../../../../src/modules/contacts/ContactDetailScreen';

export default function ContactDetailRoute(): ReactElement {
  const { contactId } = useLocalSearchParams<{ contactId: string }>();
  return <ContactDetailScreen contactId={contactId} />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditContactScreen } from '../../../../src/modules/contacts/EditContactScreen';

export default function EditContactRoute(): ReactElement {
  const { contactId } = useLocalSearchParams<{ contactId: string }>();
  return <EditContactScreen contactId={contactId} />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewContactScreen } from '../../../src/modules/contacts/NewContactScreen';

export default function NewContactRoute(): ReactElement {
  const { phoneNumber } = useLocalSearchParams<{ phoneNumber?: string }>();
  return <NewContactScreen phoneNumber={phoneNumber} />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewContactScreen } from '../../../src/modules/contacts/NewContactScreen';

export default function NewContactRoute(): ReactElement {
  const { name, phoneNumber } = useLocalSearchParams<{ name?: string; phoneNumber?: string }>();
  return <NewContactScreen name={name} phoneNumber={phoneNumber} />;
}

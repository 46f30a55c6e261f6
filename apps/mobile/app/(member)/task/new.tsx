import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewTaskScreen } from '../../../src/modules/ai-tasks/NewTaskScreen';

export default function NewTaskRoute(): ReactElement {
  const { contactId } = useLocalSearchParams<{ contactId?: string }>();
  return <NewTaskScreen contactId={contactId} />;
}

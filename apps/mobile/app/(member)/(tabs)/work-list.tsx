import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { WorkListScreen } from '../../../src/modules/ai-tasks/WorkListScreen';

export default function WorkListRoute(): ReactElement {
  const { selection } = useLocalSearchParams<{ selection?: string }>();
  return <WorkListScreen selection={selection} />;
}

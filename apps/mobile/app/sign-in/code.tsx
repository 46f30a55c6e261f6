import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CodeScreen } from '../../src/modules/auth/CodeScreen';

export default function CodeRoute(): ReactElement {
  const { email } = useLocalSearchParams<{ email: string }>();
  return <CodeScreen email={email} />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CallDetailScreen } from '../../../src/modules/call-detail/CallDetailScreen';

export default function CallDetailRoute(): ReactElement {
  const { callId } = useLocalSearchParams<{ callId: string }>();
  return <CallDetailScreen key={callId} callId={callId} />;
}

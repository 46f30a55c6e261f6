import type { ReactElement } from 'react';

import { Text } from '../../components';
import { useNow } from '../../hooks/useNow';
import type { CurrentCall } from './callState';
import { getCallStatusText } from './getCallStatusText';

const TIMER_INTERVAL_MS = 500;

export function CallStatusText({ call }: { call: CurrentCall }): ReactElement {
  const now = useNow(TIMER_INTERVAL_MS);
  const hasProblem = call.phase === 'reconnecting' || call.endReason === 'failed';
  return (
    <Text variant="bodyMedium" color={hasProblem ? 'heroWarning' : 'heroText'} isTabular>
      {getCallStatusText(call, now)}
    </Text>
  );
}

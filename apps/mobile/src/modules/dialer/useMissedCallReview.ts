import { useEffect, useEffectEvent } from 'react';

import { showSaveError } from '../../services/showErrors';
import { useEdits } from '../../sync';
import { isMissedIncomingCall } from '../calls/callSelectors';
import { useAttentionCalls } from '../today/useAttentionCalls';
import { useLiveCallState } from './CallProvider';

/** Removes a missed call from "Needs you" once the user speaks with that number. */
export function useMissedCallReview(): void {
  const { reviewCall } = useEdits();
  const attentionCalls = useAttentionCalls();
  const connectedNumber = useLiveCallState(({ currentCall }) =>
    currentCall?.answeredAt ? currentCall.remoteNumber : null,
  );

  const reviewMissedCalls = useEffectEvent((remoteNumber: string) => {
    for (const call of attentionCalls) {
      if (isMissedIncomingCall(call) && call.remoteNumber === remoteNumber) {
        reviewCall(call.id).catch(showSaveError);
      }
    }
  });

  useEffect(() => {
    if (connectedNumber !== null) reviewMissedCalls(connectedNumber);
  }, [connectedNumber]);
}

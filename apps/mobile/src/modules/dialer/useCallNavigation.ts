import { impactAsync } from 'expo-haptics';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import { showToast } from '../../components';
import { useCallController, useLiveCallState } from './CallProvider';
import type { CurrentCall } from './callState';
import { getEndReasonText } from './getCallStatusText';

/** How long the call screen shows "Call ended" before Call detail replaces it. */
const CALL_ENDED_DELAY_MS = 700;

/** Opens the call screen when a call starts or rings, and leaves it when the call is over. */
export function useCallNavigation(): void {
  const controller = useCallController();
  const pathname = usePathname();
  const isCallScreenOpen = pathname === '/in-call';
  const newestCallId = useLiveCallState(
    (state) => (state.incomingCall ?? state.currentCall)?.callId,
  );
  const endedCall = useLiveCallState(({ currentCall }) =>
    currentCall?.phase === 'ended' ? currentCall : null,
  );

  const isRinging = useLiveCallState((state) => state.incomingCall !== null);
  const isConfirming = useLiveCallState((state) => state.currentCall?.phase === 'confirming');

  const openCallScreen = useEffectEvent(() => {
    void impactAsync();
    Keyboard.dismiss();
    if (pathname === '/dial-pad') router.replace('/in-call');
    else if (!isCallScreenOpen) router.navigate('/in-call');
  });

  const finishCall = useEffectEvent((call: CurrentCall) => {
    const detailHref = `/call/${call.callId}` as const;
    const wasAnswered = call.answeredAt !== null;
    if (!isCallScreenOpen || controller.store.getState().incomingCall !== null) {
      const openSummary = { label: 'Summary', onPress: () => router.navigate(detailHref) };
      showToast(getEndReasonText(call), wasAnswered ? openSummary : undefined);
      controller.dismissCall();
    } else if (wasAnswered) {
      router.replace(detailHref);
    } else if (call.endReason === 'cancelled') {
      controller.dismissCall();
    }
  });

  useEffect(() => {
    if (newestCallId !== undefined) openCallScreen();
  }, [newestCallId]);

  // A ringing call or a pending question cannot be minimized, also not with Android's back button.
  const reopenCallScreen = useEffectEvent(() => {
    if (isRinging || isConfirming) openCallScreen();
  });
  useEffect(() => {
    if (!isCallScreenOpen) reopenCallScreen();
  }, [isCallScreenOpen, isConfirming]);

  useEffect(() => {
    if (endedCall === null) return;
    void impactAsync();
    const timer = setTimeout(() => finishCall(endedCall), CALL_ENDED_DELAY_MS);
    return () => clearTimeout(timer);
  }, [endedCall]);
}

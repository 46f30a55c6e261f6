import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../../components';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { spacing, useColors } from '../../theme';
import { useCallController, useLiveCallState } from './CallProvider';
import { CurrentCallView } from './CurrentCallView';
import { InCallHeader } from './InCallHeader';
import { IncomingCallView } from './IncomingCallView';
import { WaitingCallBanner } from './WaitingCallBanner';

export function InCallScreen(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const closeScreen = useCloseScreen();
  const controller = useCallController();
  const currentCall = useLiveCallState((state) => state.currentCall);
  const incomingCall = useLiveCallState((state) => state.incomingCall);
  const hasCall = currentCall !== null || incomingCall !== null;

  useEffect(() => {
    if (isFocused && !hasCall) closeScreen();
  }, [closeScreen, hasCall, isFocused]);

  // Leaving the screen minimizes a live call and dismisses one that has ended.
  useEffect(
    () => () => {
      if (controller.store.getState().currentCall?.phase === 'ended') controller.dismissCall();
    },
    [controller],
  );

  const padding = { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.xl };
  return (
    <View style={[layout.fill, padding, { backgroundColor: colors.hero }]}>
      {isFocused && <StatusBar style="light" />}
      {currentCall === null && incomingCall && <IncomingCallView call={incomingCall} />}
      {currentCall && (
        <>
          {incomingCall ? (
            <WaitingCallBanner call={incomingCall} />
          ) : (
            <InCallHeader isRecording={currentCall.phase === 'active'} onMinimize={closeScreen} />
          )}
          <CurrentCallView key={currentCall.callId} call={currentCall} />
        </>
      )}
    </View>
  );
}

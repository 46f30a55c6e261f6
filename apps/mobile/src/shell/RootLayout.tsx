import { Stack, usePathname } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';

import { ToastHost } from '../components';
import { useSessionState } from '../modules/auth/SessionProvider';
import { usePushTokenRelease } from '../modules/push/usePushTokenRelease';
import { useColors } from '../theme';
import { useStackOptions } from './useStackOptions';

export function RootLayout(): ReactElement {
  const { status } = useSessionState();
  const hasCallControls = ['/dial-pad', '/in-call'].includes(usePathname());
  const colors = useColors();
  const stackOptions = useStackOptions();

  usePushTokenRelease(status === 'signedOut');
  useEffect(() => void hideAsync(), []);
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);

  return (
    <>
      <StatusBar style="auto" />
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={status === 'signedIn'}>
          <Stack.Screen name="(member)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signedOut'}>
          <Stack.Screen name="sign-in/index" options={{ animation: 'fade' }} />
          <Stack.Screen name="sign-in/code" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'subscriptionRequired'}>
          <Stack.Screen name="subscription-required" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
      {/* The key discards a toast from before sign-in or sign-out. */}
      <ToastHost key={status} position={hasCallControls ? 'top' : 'bottom'} />
    </>
  );
}

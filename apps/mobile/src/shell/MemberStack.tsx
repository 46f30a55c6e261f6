import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { CallBlockedDialog } from '../modules/dialer/CallBlockedDialog';
import { useCallNavigation } from '../modules/dialer/useCallNavigation';
import { PushEffects } from '../modules/push/PushEffects';
import { StatusBanners } from './StatusBanners';
import { useRefusedEditToast } from './useRefusedEditToast';
import { useStackOptions } from './useStackOptions';

const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export function MemberStack(): ReactElement {
  const stackOptions = useStackOptions();
  useCallNavigation();
  useRefusedEditToast();
  return (
    <StatusBanners>
      <Stack screenOptions={stackOptions}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="in-call" options={SLIDE_UP_OPTIONS} dangerouslySingular />
        <Stack.Screen name="dial-pad" options={SLIDE_UP_OPTIONS} />
        <Stack.Screen name="contact/new" options={SLIDE_UP_OPTIONS} />
        <Stack.Screen name="contact/[contactId]/edit" options={SLIDE_UP_OPTIONS} />
        <Stack.Screen name="task/new" options={SLIDE_UP_OPTIONS} />
      </Stack>
      <CallBlockedDialog />
      <PushEffects />
    </StatusBanners>
  );
}

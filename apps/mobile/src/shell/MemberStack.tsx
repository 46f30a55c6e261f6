import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { MicrophoneBlockedDialog } from '../modules/dialer/MicrophoneBlockedDialog';
import { useCallNavigation } from '../modules/dialer/useCallNavigation';
import { useMissedCallReview } from '../modules/dialer/useMissedCallReview';
import { PushEffects } from '../modules/push/PushEffects';
import { StatusBanners } from './StatusBanners';
import { useRefusedEditToast } from './useRefusedEditToast';
import { useStackOptions } from './useStackOptions';

const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export function MemberStack(): ReactElement {
  const stackOptions = useStackOptions();
  useCallNavigation();
  useMissedCallReview();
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
      <MicrophoneBlockedDialog />
      <PushEffects />
    </StatusBanners>
  );
}

import { usePathname } from 'expo-router';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName, layout, Text } from '../components';
import { formatCount } from '../formatting/text';
import { useLiveCallState } from '../modules/dialer/CallProvider';
import { MinimizedCallBar } from '../modules/dialer/MinimizedCallBar';
import { useIsOnline } from '../services/useIsOnline';
import { useMember, usePendingEditCount } from '../sync';
import { GUTTER, radii, spacing, type Tone, tones, useColors } from '../theme';

function Banner({ icon, tone, text }: { icon: IconName; tone: Tone; text: string }): ReactElement {
  const colors = useColors();
  const { background, foreground } = tones[tone];
  return (
    <View accessible role="alert" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} size={16} />
      <Text
        variant="captionMedium"
        color={foreground}
        maxFontSizeMultiplier={1.3}
        style={layout.shrink}
      >
        {text}
      </Text>
    </View>
  );
}

function OfflineBanner(): ReactElement {
  const pendingEditCount = usePendingEditCount();
  const detail =
    pendingEditCount > 0
      ? `${formatCount(pendingEditCount, 'change')} waiting to sync`
      : 'Changes will sync later';
  return <Banner icon="offline" tone="neutral" text={`Offline · ${detail}`} />;
}

/** Shows the minimized call and the offline and read-only states above every other screen. */
export function StatusBanners({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { subscriptionActive } = useMember().organization;
  const currentCall = useLiveCallState((state) => state.currentCall);
  const isCallScreenOpen = usePathname() === '/in-call';

  const hasBanner = !isCallScreenOpen && (currentCall !== null || !isOnline || !subscriptionActive);
  const contentInsets = useMemo(
    () => (hasBanner ? { ...insets, top: 0 } : insets),
    [hasBanner, insets],
  );

  return (
    <View style={[layout.fill, { backgroundColor: colors.background }]}>
      {hasBanner && (
        <View style={[styles.banners, { paddingTop: insets.top + spacing.sm }]}>
          {currentCall && <MinimizedCallBar call={currentCall} />}
          {!isOnline && <OfflineBanner />}
          {!subscriptionActive && (
            <Banner icon="lock" tone="warning" text="Subscription ended · Read-only" />
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.xs, paddingHorizontal: GUTTER },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
});

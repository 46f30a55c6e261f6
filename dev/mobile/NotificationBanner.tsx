import { Card, IconButton, IconTile, ListRow } from '@callega/mobile/src/components';
import { spacing, TRANSITION_DURATION_MS } from '@callega/mobile/src/theme';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { FakePushService } from '../fakes/mobile/FakePushService';
import type { DevNotification } from '../shared/devApi';

const VISIBLE_DURATION_MS = 6000;

/** Shows a relayed notification where the phone would show the system's banner. */
export function NotificationBanner({
  pushService,
}: {
  pushService: FakePushService;
}): ReactElement | null {
  const insets = useSafeAreaInsets();
  const [notification, setNotification] = useState<DevNotification | null>(null);

  useEffect(() => pushService.notifications.subscribe(setNotification), [pushService]);
  useEffect(() => {
    const timer = setTimeout(() => setNotification(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (notification === null) return null;
  return (
    <Animated.View
      testID="notification-banner"
      entering={FadeInUp.duration(TRANSITION_DURATION_MS)}
      style={[styles.container, { top: insets.top + spacing.sm }]}
    >
      <Card style={styles.card}>
        <ListRow
          title={notification.title}
          subtitle={notification.body}
          maxLineCount={2}
          leading={<IconTile icon="ringingPhone" tone="primary" weight="fill" />}
          trailingControl={
            <IconButton
              label="Dismiss notification"
              icon="close"
              onPress={() => setNotification(null)}
            />
          }
          onPress={() => {
            setNotification(null);
            pushService.tapNotification(notification.data);
          }}
        />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.sm, right: spacing.sm },
  card: { boxShadow: '0 8px 28px rgba(0, 0, 0, 0.28)' },
});

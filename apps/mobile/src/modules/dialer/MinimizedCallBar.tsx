import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon, IconButton, layout, Text } from '../../components';
import { radii, spacing, useColors } from '../../theme';
import { useCallController } from './CallProvider';
import type { CurrentCall } from './callState';
import { CallStatusText } from './CallStatusText';
import { useLiveCallParty } from './useLiveCallParty';

export function MinimizedCallBar({ call }: { call: CurrentCall }): ReactElement {
  const colors = useColors();
  const { hangUp } = useCallController();
  const { name } = useLiveCallParty(call);
  return (
    <View style={[styles.bar, { backgroundColor: colors.hero }]}>
      <Pressable
        role="button"
        aria-label={`Return to the call with ${name}`}
        onPress={() => router.navigate('/in-call')}
        style={({ pressed }) => [layout.row, styles.details, pressed && layout.pressed]}
      >
        <Icon
          name={call.isMuted ? 'microphoneOff' : 'ringingPhone'}
          color="heroAccent"
          weight="fill"
        />
        <Text variant="bodyStrong" color="heroText" numberOfLines={1} style={layout.fill}>
          {name}
        </Text>
        <CallStatusText call={call} />
      </Pressable>
      <IconButton label="Hang up" icon="hangUp" tone="negative" weight="fill" onPress={hangUp} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
  details: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.md },
});

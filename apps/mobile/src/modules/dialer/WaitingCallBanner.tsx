import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, layout, Text } from '../../components';
import { GUTTER, spacing } from '../../theme';
import type { IncomingCall } from './callState';
import { useIncomingCallActions } from './useIncomingCallActions';
import { useLiveCallParty } from './useLiveCallParty';

/** A second call that rings during the current one. */
export function WaitingCallBanner({ call }: { call: IncomingCall }): ReactElement {
  const { name } = useLiveCallParty(call);
  const { answerCall, declineCall } = useIncomingCallActions(call.callId);
  return (
    <Card role="alert" style={[layout.row, styles.banner]}>
      <View style={layout.fill}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="textMuted">
          Answering ends your current call
        </Text>
      </View>
      <IconButton
        label="Decline"
        icon="hangUp"
        tone="negative"
        weight="fill"
        onPress={declineCall}
      />
      <IconButton
        label="End and answer"
        icon="phone"
        tone="positive"
        weight="fill"
        onPress={answerCall}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: GUTTER,
    marginVertical: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
});

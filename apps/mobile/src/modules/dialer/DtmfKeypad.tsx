import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { GUTTER, spacing } from '../../theme';
import type { CurrentCall } from './callState';
import { CallStatusText } from './CallStatusText';
import { Keypad } from './Keypad';

export function DtmfKeypad({
  call,
  partyName,
}: {
  call: CurrentCall;
  partyName: string;
}): ReactElement {
  const { callService } = useServices();
  const [sentDigits, setSentDigits] = useState('');

  function sendDigit(digit: string): void {
    callService.sendDtmf(digit);
    setSentDigits((current) => current + digit);
  }

  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <Text
          variant="title"
          color="heroText"
          numberOfLines={1}
          ellipsizeMode={sentDigits ? 'head' : 'tail'}
        >
          {sentDigits || partyName}
        </Text>
        <CallStatusText call={call} />
      </View>
      <Keypad tone="heroControl" onKey={sendDigit} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'space-evenly', paddingHorizontal: GUTTER },
  heading: { alignItems: 'center', gap: spacing.xs },
});

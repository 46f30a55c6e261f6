import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, ScalePressable, Text } from '../../../components';
import { MIN_TARGET_SIZE } from '../../../theme';

export const SKIP_DURATION_SEC = 10;

interface SkipButtonProps {
  direction: 1 | -1;
  onSkip(direction: 1 | -1): void;
}

export function SkipButton({ direction, onSkip }: SkipButtonProps): ReactElement {
  const isForward = direction === 1;
  return (
    <ScalePressable
      aria-label={`${isForward ? 'Forward' : 'Back'} ${SKIP_DURATION_SEC} seconds`}
      onPress={() => onSkip(direction)}
      style={styles.button}
    >
      <Icon
        name={isForward ? 'skipForward' : 'skipBack'}
        color="textMuted"
        size={30}
        weight="light"
      />
      <Text variant="micro" color="textMuted" allowFontScaling={false} style={styles.seconds}>
        {SKIP_DURATION_SEC}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  seconds: { position: 'absolute' },
});

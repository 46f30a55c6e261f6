import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, type IconName, type IconWeight, Text } from '../../components';
import { spacing, type Tone } from '../../theme';
import { useControlSize } from './useControlSize';

interface CallControlProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  weight?: IconWeight;
  isChecked?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function CallControl({
  tone = 'heroControl',
  ...buttonProps
}: CallControlProps): ReactElement {
  const size = useControlSize();
  return (
    <View style={styles.control}>
      <IconButton
        size={size}
        weight="fill"
        tone={buttonProps.isChecked ? 'heroSelected' : tone}
        {...buttonProps}
      />
      <Text
        aria-hidden
        variant="captionMedium"
        color="heroText"
        maxFontSizeMultiplier={1.3}
        isCentered
      >
        {buttonProps.label}
      </Text>
    </View>
  );
}

export function CallControlRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  control: { flex: 1, alignItems: 'center', gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 350,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.lg,
  },
});

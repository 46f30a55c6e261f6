import { Checkbox as ExpoCheckbox } from 'expo-checkbox';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, MIN_TARGET_SIZE, spacing, useColors } from '../theme';
import { ScalePressable } from './ScalePressable';

const BOX_SIZE = 24;

interface CheckboxProps {
  /** The accessibility label. */
  label: string;
  isChecked: boolean;
  isDisabled: boolean;
  onChange(isChecked: boolean): void;
}

/** Wraps the box in a full-size touch target that shows when it is pressed. */
export function Checkbox({ label, isChecked, isDisabled, onChange }: CheckboxProps): ReactElement {
  const colors = useColors();

  function toggleValue(): void {
    void selectionAsync();
    onChange(!isChecked);
  }

  return (
    <ScalePressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={toggleValue}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View
        aria-hidden
        style={[
          styles.box,
          isChecked
            ? { backgroundColor: colors.positive, borderColor: colors.positive }
            : { borderColor: colors.controlBorder },
        ]}
      >
        {isChecked && <ExpoCheckbox value color={colors.positive} style={styles.checkmark} />}
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    margin: (BOX_SIZE - MIN_TARGET_SIZE) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    borderWidth: 1.5,
    borderRadius: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  checkmark: { width: 18, height: 18 },
  disabled: { opacity: DISABLED_OPACITY },
});

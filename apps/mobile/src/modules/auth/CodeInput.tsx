import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@callega/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '../../components';
import { DISABLED_OPACITY, radii, spacing, useColors } from '../../theme';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  isDisabled: boolean;
  onChange(code: string): void;
}

/** One invisible text input above six boxes, so that paste and autofill fill all of them. */
export function CodeInput({ code, hasError, isDisabled, onChange }: CodeInputProps): ReactElement {
  const colors = useColors();

  function changeText(text: string): void {
    const digits = normalizeSignInCode(text);
    // Typing or pasting after a complete code starts a new one.
    const isNewCode = code.length === SIGN_IN_CODE_LENGTH && digits.length > code.length;
    onChange(digits.slice(isNewCode ? code.length : 0).slice(-SIGN_IN_CODE_LENGTH));
  }

  return (
    <View style={isDisabled && styles.disabled}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: colors.surface, borderColor: colors.controlBorder },
              index === code.length && { borderColor: colors.accent, borderWidth: 2 },
              hasError && { borderColor: colors.danger },
            ]}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Sign-in code"
        value={code}
        onChangeText={changeText}
        editable={!isDisabled}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.tile,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent', outlineStyle: 'solid', outlineWidth: 0 },
  disabled: { opacity: DISABLED_OPACITY },
});

import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useColors } from '../theme';
import { Field, type FieldProps } from './Field';
import { inputStyles } from './inputStyles';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  trailingControl?: ReactNode;
}

export function TextField({
  label,
  detail,
  hint,
  warning,
  error,
  trailingControl,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.controlBorder;
  const borderColor = error === undefined ? validBorderColor : colors.danger;

  return (
    <Field label={label} detail={detail} hint={hint} warning={warning} error={error}>
      <View
        style={[
          inputStyles.frame,
          { backgroundColor: colors.surface, borderColor },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            inputStyles.text,
            { color: colors.text },
            inputProps.multiline && styles.multiline,
          ]}
          {...inputProps}
        />
        {trailingControl}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 92, maxHeight: 200, textAlignVertical: 'top' },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { layout } from './layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Muted text opposite the label, such as "Optional" or a character count. */
  detail?: string;
  hint?: string;
  warning?: string;
  error?: string;
}

/** Places a label above a form control and its messages below. */
export function Field({
  label,
  detail,
  hint,
  warning,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const alertText = error ?? warning;
  return (
    <View style={styles.field}>
      <View style={[layout.row, styles.inset]}>
        <Text variant="captionStrong" style={layout.fill}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
      {children}
      {alertText !== undefined && (
        <Text
          role="alert"
          aria-live="polite"
          variant="captionMedium"
          color={error === undefined ? 'warning' : 'danger'}
          style={styles.inset}
        >
          {alertText}
        </Text>
      )}
      {alertText === undefined && hint !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.inset}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inset: { paddingHorizontal: spacing.xs },
});

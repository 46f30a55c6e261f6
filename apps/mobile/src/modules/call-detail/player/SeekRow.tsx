import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../../components';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing } from '../../../theme';
import { SeekPill, type SeekPillProps } from './SeekPill';

interface SeekRowProps extends SeekPillProps {
  children: ReactNode;
}

/** A card row with a SeekPill beside `children`, or below them at a large font scale. */
export function SeekRow({ children, ...pillProps }: SeekRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[layout.wrappingRow, styles.row]}>
      <View accessible style={isLargeText ? styles.fullWidth : layout.fill}>
        {children}
      </View>
      <SeekPill {...pillProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  fullWidth: { width: '100%' },
});

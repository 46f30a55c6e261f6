import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { radii, spacing, useColors } from '../theme';
import { RowCard } from './Card';
import { layout } from './layout';
import { Pulse } from './Pulse';

function SkeletonBlock({ width, height }: { width: DimensionValue; height: number }): ReactElement {
  const colors = useColors();
  return <View style={[styles.block, { width, height, backgroundColor: colors.border }]} />;
}

interface SkeletonProps {
  rowCount: number;
  hasHero?: boolean;
}

export function Skeleton({ rowCount, hasHero = false }: SkeletonProps): ReactElement {
  return (
    <Pulse accessible role="progressbar" aria-label="Loading" style={layout.column}>
      {hasHero && <SkeletonBlock width="100%" height={180} />}
      {hasHero && <SkeletonBlock width="40%" height={24} />}
      <RowCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={40} height={40} />
            <View style={styles.lines}>
              <SkeletonBlock width="55%" height={14} />
              <SkeletonBlock width="80%" height={10} />
            </View>
          </View>
        ))}
      </RowCard>
    </Pulse>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});

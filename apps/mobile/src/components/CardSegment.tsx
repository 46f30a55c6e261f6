import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, radii, spacing } from '../theme';
import { Card } from './Card';

const TOP_SHADOW_MARGIN = spacing.xs;
const BOTTOM_SHADOW_MARGIN = spacing.md;

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/**
 * One cell of a card in a virtualized list. The card extends beyond the cell on each side that
 * has a neighbour and is clipped there, so adjacent cells share one outline and one shadow.
 */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      <View style={styles.clip}>
        <Card style={[styles.card, isFirst && styles.firstCard, isLast && styles.lastCard]} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: GUTTER },
  // The overlap with the next cell closes the gap that fractional pixel densities leave.
  clip: { position: 'absolute', top: 0, left: 0, right: 0, bottom: -0.5, overflow: 'hidden' },
  firstCell: { paddingTop: TOP_SHADOW_MARGIN },
  lastCell: { paddingBottom: BOTTOM_SHADOW_MARGIN },
  card: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    top: -2 * radii.card,
    bottom: -2 * radii.card,
  },
  firstCard: { top: TOP_SHADOW_MARGIN },
  lastCard: { bottom: BOTTOM_SHADOW_MARGIN },
});

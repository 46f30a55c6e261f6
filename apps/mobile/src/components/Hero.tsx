import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NOT_DISCUSSED_TEXT } from '../formatting/text';
import { useIsCompact } from '../hooks/useIsCompact';
import { radii, spacing, useColors } from '../theme';
import { Card } from './Card';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

/** The dark block that holds a screen's main figure. */
export function Hero({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return <View style={[styles.hero, { backgroundColor: colors.hero }]}>{children}</View>;
}

/** A hero attached below a light header. */
export function HeroCard({
  header,
  children,
}: {
  header: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Card>
      <View style={styles.header}>{header}</View>
      <Hero>{children}</Hero>
    </Card>
  );
}

export function HeroTiles({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.tiles}>{children}</View>;
}

/** Tiles are equally wide, unless space is short: then they fit their content and wrap. */
export function HeroTile({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const flexBasis = useIsCompact() ? 'auto' : 0;
  return (
    <View style={[styles.tile, { backgroundColor: colors.heroTile, flexBasis }]}>{children}</View>
  );
}

interface HeroFigureProps {
  label: string;
  /** Null shows "Not discussed". */
  value: string | null;
  onPress?(): void;
}

export function HeroFigure({ label, value, onPress }: HeroFigureProps): ReactElement {
  const content = (
    <>
      <Text variant="caption" color="heroAccent">
        {label}
      </Text>
      <Text
        variant={value === null ? 'caption' : 'heading'}
        color={value === null ? 'heroMuted' : 'heroText'}
      >
        {value ?? NOT_DISCUSSED_TEXT}
      </Text>
    </>
  );
  return (
    <HeroTile>
      {onPress ? (
        <ScalePressable aria-label={`${label}: ${value}`} onPress={() => onPress()}>
          {content}
        </ScalePressable>
      ) : (
        <View accessible>{content}</View>
      )}
    </HeroTile>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.tile,
  },
});

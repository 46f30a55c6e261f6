import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, SOFT_SHADOW, spacing, useColors } from '../theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps} />;
}

export function Divider(): ReactElement {
  const colors = useColors();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

/** A card with a divider between its children. Use CardList for rows without an upper bound. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, boxShadow: SOFT_SHADOW },
  divider: { height: 1, marginHorizontal: spacing.lg },
});

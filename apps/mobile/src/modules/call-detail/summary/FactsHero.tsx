import type { FactField, Summary, SummaryCorrections } from '@callega/core/documents';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Hero, HeroTile, HeroTiles, Icon, layout, Pill, Text } from '../../../components';
import { NOT_DISCUSSED_TEXT } from '../../../formatting/text';
import { spacing, typography } from '../../../theme';
import { formatFact, SUMMARY_FIELD_LABELS } from '../../calls/summaryFields';
import { SeekPill } from '../player/SeekPill';

interface FactsHeroProps {
  /** The summary with `corrections` applied. */
  summary: Summary;
  corrections: SummaryCorrections;
  /** Undefined when the user cannot edit the call. */
  onCorrect?(field: FactField): void;
}

function Fact({
  field,
  summary,
  corrections,
  onCorrect,
}: FactsHeroProps & { field: FactField }): ReactElement {
  const label = SUMMARY_FIELD_LABELS[field];
  const value = formatFact(summary, field);
  const isEdited = corrections[field] !== undefined;
  const accessibilityLabel = `${label}: ${value ?? NOT_DISCUSSED_TEXT}`;
  return (
    <View>
      <View style={styles.label}>
        <Text aria-hidden variant="caption" color="heroAccent">
          {label}
        </Text>
        {onCorrect && <Icon name="edit" color="heroAccent" size={12} />}
      </View>
      <View style={styles.valueRow}>
        <Pressable
          role={onCorrect && 'button'}
          aria-label={accessibilityLabel}
          accessibilityHint={onCorrect && 'Corrects this value'}
          onPress={onCorrect && (() => onCorrect(field))}
          style={({ pressed }) => [styles.value, pressed && onCorrect && layout.pressed]}
        >
          <Text
            variant={value === null ? 'body' : 'heading'}
            color={value === null ? 'heroMuted' : 'heroText'}
          >
            {value ?? NOT_DISCUSSED_TEXT}
          </Text>
        </Pressable>
        <View style={field !== 'availability' && styles.pillInTile}>
          {isEdited ? (
            <Pill text="Edited" tone="hero" />
          ) : (
            <SeekPill subject={label} startMs={summary.evidence[field]?.startMs} tone="hero" />
          )}
        </View>
      </View>
    </View>
  );
}

export function FactsHero(props: FactsHeroProps): ReactElement {
  return (
    <Hero>
      <Fact field="availability" {...props} />
      <HeroTiles>
        <HeroTile>
          <Fact field="hoursPerWeek" {...props} />
        </HeroTile>
        <HeroTile>
          <Fact field="travelTimeMin" {...props} />
        </HeroTile>
      </HeroTiles>
    </Hero>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  valueRow: {
    minHeight: typography.heading.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
  },
  // The touch target extends over the label.
  value: {
    flexGrow: 1,
    flexShrink: 1,
    marginTop: -typography.caption.lineHeight,
    paddingTop: typography.caption.lineHeight,
  },
  pillInTile: { marginRight: -spacing.sm },
});

import type { Summary } from '@callega/core/documents';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, layout, RowCard, Section, Text } from '../../../components';
import { spacing } from '../../../theme';
import { SeekPill } from '../player/SeekPill';

export function Agreements({ summary }: { summary: Summary }): ReactElement | null {
  if (summary.agreements.length === 0) return null;
  return (
    <Section title="Agreements" detail={String(summary.agreements.length)}>
      <RowCard>
        {summary.agreements.map((agreement, index) => (
          <View key={index} style={styles.row}>
            <Icon name="agreement" color="accent" size={24} />
            <Text style={layout.fill}>{agreement}</Text>
            <SeekPill
              subject={`Agreed: ${agreement}`}
              startMs={summary.agreementEvidence[index]?.startMs}
            />
          </View>
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
});

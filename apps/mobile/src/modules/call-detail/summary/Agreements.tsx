import type { Summary } from '@callega/core/documents';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, layout, RowCard, Section, Text } from '../../../components';
import { spacing } from '../../../theme';
import { SeekRow } from '../player/SeekRow';

export function Agreements({ summary }: { summary: Summary }): ReactElement | null {
  if (summary.agreements.length === 0) return null;
  return (
    <Section title="Agreements" detail={String(summary.agreements.length)}>
      <RowCard>
        {summary.agreements.map((agreement, index) => (
          <SeekRow
            key={index}
            subject={`Agreed: ${agreement}`}
            startMs={summary.agreementEvidence[index]?.startMs}
          >
            <View style={styles.agreement}>
              <Icon name="agreement" color="accent" size={24} />
              <Text style={layout.fill}>{agreement}</Text>
            </View>
          </SeekRow>
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  agreement: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

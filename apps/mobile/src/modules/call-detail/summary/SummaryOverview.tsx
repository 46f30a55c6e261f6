import { type Call, FACT_FIELDS, type Summary } from '@callega/core/documents';
import type { CorrectionField } from '@callega/core/forms';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hero, IconButton, layout, Text } from '../../../components';
import { useDocument } from '../../../sync';
import { spacing } from '../../../theme';
import { useOwnership } from '../../organization/useOwnership';
import { CorrectionSheet } from './CorrectionSheet';
import { FactsHero } from './FactsHero';

/** The facts and the summary text, each of which the call's owner can correct. */
export function SummaryOverview({ call, summary }: { call: Call; summary: Summary }): ReactElement {
  const { canEdit } = useOwnership(call.userId);
  const isClient = useDocument('contacts', call.contactId)?.kind === 'client';
  const [correctedField, setCorrectedField] = useState<CorrectionField | null>(null);
  // A client has no availability, hours or travel time, so the text is the main figure.
  const hasFacts = !isClient || FACT_FIELDS.some((field) => summary[field] !== null);

  const summaryText = (
    <View style={styles.summaryText}>
      <Text color={hasFacts ? 'text' : 'heroText'} selectable style={layout.fill}>
        {summary.text}
        {call.summaryCorrections.text !== undefined && (
          <Text variant="captionMedium" color={hasFacts ? 'textMuted' : 'heroAccent'}>
            {'  '}Edited
          </Text>
        )}
      </Text>
      {canEdit && (
        <View style={hasFacts && styles.inlineButton}>
          <IconButton
            label="Correct summary"
            icon="edit"
            tone={hasFacts ? undefined : 'hero'}
            onPress={() => setCorrectedField('text')}
          />
        </View>
      )}
    </View>
  );

  return (
    <>
      {hasFacts && (
        <FactsHero
          summary={summary}
          corrections={call.summaryCorrections}
          onCorrect={canEdit ? setCorrectedField : undefined}
        />
      )}
      {hasFacts ? summaryText : <Hero>{summaryText}</Hero>}
      {correctedField && (
        <CorrectionSheet
          call={call}
          summary={summary}
          field={correctedField}
          onClose={() => setCorrectedField(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summaryText: { flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.xs },
  inlineButton: { marginVertical: -10, marginLeft: -spacing.md, marginRight: -spacing.sm },
});

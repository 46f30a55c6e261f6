import type { Call, FactField } from '@callega/core/documents';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { useTranscript } from '../../../sync';
import { radii, useColors } from '../../../theme';
import { SeekRow } from '../player/SeekRow';

/** The words that `field` was extracted from. Renders nothing without evidence or a transcript. */
export function EvidenceQuote({
  call,
  field,
}: {
  call: Call;
  field: FactField;
}): ReactElement | null {
  const colors = useColors();
  const { turns } = useTranscript(call);
  const span = call.summary?.evidence[field];
  const turn = span && turns[span.turnIndex];
  if (!span || !turn) return null;

  const quote = turn.text.slice(span.startOffset, span.endOffset);
  return (
    <View style={[styles.quote, { backgroundColor: colors.background }]}>
      <SeekRow subject={quote} startMs={span.startMs}>
        <Text variant="caption" color="textMuted">
          Heard in the call
        </Text>
        <Text>“{quote}”</Text>
      </SeekRow>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { borderRadius: radii.tile },
});

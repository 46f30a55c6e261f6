import { getLocalDate } from '@callega/core/dates';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, Text } from '../../components';
import { formatDay } from '../../formatting/dates';
import { useDocuments } from '../../sync';
import { radii, spacing, useColors } from '../../theme';
import { compareByDueDate, isActionItemOpen } from '../action-items/actionItemSelectors';
import { getCorrectedSummary } from '../calls/callDescriptions';
import { useSortedCalls } from '../calls/useSortedCalls';
import { useLocale } from '../organization/LocaleContext';

const MAX_ACTION_ITEM_COUNT = 2;

/** The newest summary and the open action items of a contact. */
export function LastCallCard({ contactId }: { contactId: string }): ReactElement | null {
  const colors = useColors();
  const { timeZone, today } = useLocale();
  const lastCall = useSortedCalls().find(
    (call) => call.contactId === contactId && call.summary !== null,
  );
  const openItems = useDocuments('actionItems')
    .filter((item) => item.contactId === contactId && isActionItemOpen(item))
    .sort(compareByDueDate);
  if (!lastCall) return null;

  const hiddenItemCount = openItems.length - MAX_ACTION_ITEM_COUNT;
  return (
    <View style={[styles.card, { backgroundColor: colors.heroTile }]}>
      <Text variant="caption" color="heroAccent">
        Last call · {formatDay(getLocalDate(lastCall.startedAt, timeZone), today)}
      </Text>
      <Text color="heroText" numberOfLines={3}>
        {getCorrectedSummary(lastCall)?.text}
      </Text>
      {openItems.slice(0, MAX_ACTION_ITEM_COUNT).map((item) => (
        <View key={item.id} style={layout.row}>
          <View style={[styles.bullet, { borderColor: colors.heroAccent }]} />
          <Text color="heroText" numberOfLines={2} style={layout.fill}>
            {item.text}
          </Text>
        </View>
      ))}
      {hiddenItemCount > 0 && (
        <Text variant="caption" color="heroAccent">
          and {hiddenItemCount} more
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, marginTop: spacing.lg, padding: spacing.lg, borderRadius: radii.card },
  bullet: { width: 14, height: 14, borderWidth: 1.5, borderRadius: spacing.xs },
});

import { getLocalDate } from '@callega/core/dates';
import { isActionItemOpen } from '@callega/core/documents';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon, layout, Text } from '../../components';
import { formatDay } from '../../formatting/dates';
import { useDocuments } from '../../sync';
import { radii, spacing, useColors } from '../../theme';
import { compareByDueDate } from '../action-items/actionItemSelectors';
import { getCallResultText, getCorrectedSummary } from '../calls/callDescriptions';
import { useSortedCalls } from '../calls/useSortedCalls';
import { useLocale } from '../organization/LocaleContext';
import { useLiveCallState } from './CallProvider';

const MAX_ACTION_ITEM_COUNT = 2;

/** A contact's newest call with a summary or an open action item. Opening it minimizes the call. */
export function LastCallCard({ contactId }: { contactId: string }): ReactElement | null {
  const colors = useColors();
  const { timeZone, today } = useLocale();
  const openItems = useDocuments('actionItems')
    .filter((item) => item.contactId === contactId && isActionItemOpen(item))
    .sort(compareByDueDate);
  const lastCall = useSortedCalls()
    .filter((call) => call.contactId === contactId)
    .find((call) => call.summary !== null || openItems.some((item) => item.callId === call.id));
  const isRinging = useLiveCallState((state) => state.incomingCall !== null);
  if (!lastCall) return null;

  const hiddenItemCount = openItems.length - MAX_ACTION_ITEM_COUNT;
  return (
    <Pressable
      role="button"
      disabled={isRinging}
      onPress={() => router.replace(`/call/${lastCall.id}`)}
      style={({ pressed }) => [
        styles.card,
        { backgroundColor: colors.heroTile },
        pressed && layout.pressed,
      ]}
    >
      <View style={layout.row}>
        <Text variant="caption" color="heroAccent" style={layout.fill}>
          Last call · {formatDay(getLocalDate(lastCall.startedAt, timeZone), today)}
        </Text>
        {!isRinging && <Icon name="forward" color="heroAccent" size={16} />}
      </View>
      <Text color="heroText" numberOfLines={3}>
        {getCorrectedSummary(lastCall)?.text ?? getCallResultText(lastCall)}
      </Text>
      {openItems.slice(0, MAX_ACTION_ITEM_COUNT).map((item) => (
        <View key={item.id} style={layout.row}>
          <Icon name="workList" color="heroAccent" size={16} />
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
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, marginTop: spacing.lg, padding: spacing.lg, borderRadius: radii.card },
});

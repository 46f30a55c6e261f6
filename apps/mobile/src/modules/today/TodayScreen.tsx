import type { ActionItem, Call } from '@callega/core/documents';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList, type CardSection, EmptyState, Screen, TextButton } from '../../components';
import { formatCount } from '../../formatting/text';
import { GUTTER, spacing } from '../../theme';
import { isActionItemDue } from '../action-items/actionItemSelectors';
import { OpenActionItemRow } from '../action-items/OpenActionItemRow';
import { useOpenActionItems } from '../action-items/useOpenActionItems';
import { MAKE_CALL_ACTION } from '../dialer/makeCallAction';
import { useLocale } from '../organization/LocaleContext';
import { SyncGate } from '../organization/SyncGate';
import { AttentionRow } from './AttentionRow';
import { PermissionNotices } from './PermissionNotices';
import { TodayHero } from './TodayHero';
import { useAttentionCalls } from './useAttentionCalls';

function renderRow(item: Call | ActionItem): ReactElement {
  return 'direction' in item ? <AttentionRow call={item} /> : <OpenActionItemRow item={item} />;
}

const openActionItems = (): void => router.navigate('/action-items');

export function TodayScreen(): ReactElement {
  const { today } = useLocale();
  const attentionCalls = useAttentionCalls();
  const openItems = useOpenActionItems();
  const dueItems = openItems.filter((item) => isActionItemDue(item, today));

  const sections: CardSection<Call | ActionItem>[] = [
    {
      key: 'attention',
      header: { title: 'Needs you', detail: String(attentionCalls.length) },
      items: attentionCalls,
    },
    {
      key: 'actionItems',
      header: {
        title: 'Action items',
        detail: `${dueItems.length} due`,
        action: {
          label: 'See all',
          accessibilityLabel: 'See all action items',
          onPress: openActionItems,
        },
      },
      items: dueItems,
    },
  ];
  const hasOnlyLaterItems = dueItems.length === 0 && openItems.length > 0;

  return (
    <Screen>
      <SyncGate subject="Your day" hasHero>
        <CardList
          sections={sections.filter((section) => section.items.length > 0)}
          renderRow={renderRow}
          header={
            <View style={styles.header}>
              <TodayHero attentionCount={attentionCalls.length} dueItemCount={dueItems.length} />
              <PermissionNotices />
            </View>
          }
          footer={
            hasOnlyLaterItems ? (
              <TextButton
                label={`See ${formatCount(openItems.length, 'open action item')}`}
                onPress={openActionItems}
              />
            ) : null
          }
          emptyState={
            <EmptyState
              illustration="checklist"
              title="Nothing waiting for you"
              message="Calls that need you and action items that are due will show up here."
              action={MAKE_CALL_ACTION}
            />
          }
        />
      </SyncGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: GUTTER, paddingVertical: spacing.md },
});

import type { ActionItem } from '@callega/core/documents';
import { type ReactElement, useMemo } from 'react';

import { CardList, EmptyState, Screen, ScreenHeader } from '../../components';
import { MAKE_CALL_ACTION } from '../dialer/makeCallAction';
import { useLocale } from '../organization/LocaleContext';
import { SyncGate } from '../organization/SyncGate';
import { isActionItemOverdue } from './actionItemSelectors';
import { OpenActionItemRow } from './OpenActionItemRow';
import { useOpenActionItems } from './useOpenActionItems';

const SECTION_TITLES = ['Overdue', 'Today', 'Upcoming', 'No date'] as const;

function getSectionTitle(item: ActionItem, today: string): (typeof SECTION_TITLES)[number] {
  if (item.dueDate === null) return 'No date';
  if (item.dueDate === today) return 'Today';
  return isActionItemOverdue(item, today) ? 'Overdue' : 'Upcoming';
}

const renderRow = (item: ActionItem): ReactElement => <OpenActionItemRow item={item} />;

export function ActionItemsScreen(): ReactElement {
  const { today } = useLocale();
  const openItems = useOpenActionItems();

  const sections = useMemo(
    () =>
      SECTION_TITLES.map((title) => {
        const items = openItems.filter((item) => getSectionTitle(item, today) === title);
        return { key: title, header: { title, detail: String(items.length) }, items };
      }).filter((section) => section.items.length > 0),
    [openItems, today],
  );

  return (
    <Screen>
      <ScreenHeader title="Open action items" />
      <SyncGate subject="This list">
        <CardList
          sections={sections}
          renderRow={renderRow}
          emptyState={
            <EmptyState
              illustration="checklist"
              title="No open action items"
              message="What you agree on in a call becomes an action item here."
              action={MAKE_CALL_ACTION}
            />
          }
        />
      </SyncGate>
    </Screen>
  );
}

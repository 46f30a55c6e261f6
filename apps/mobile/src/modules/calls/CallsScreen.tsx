import type { Call } from '@callega/core/documents';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import {
  CardList,
  Chips,
  EmptyState,
  IconButton,
  layout,
  Screen,
  TabHeader,
} from '../../components';
import { formatDay } from '../../formatting/dates';
import { useMember, useOlderCalls } from '../../sync';
import { MAKE_CALL_ACTION } from '../dialer/makeCallAction';
import { useLocale } from '../organization/LocaleContext';
import { SyncGate } from '../organization/SyncGate';
import { CallRow } from './CallRow';
import { groupCallsByDay, isMissedIncomingCall } from './callSelectors';
import { OlderCallsFooter } from './OlderCallsFooter';
import { useSortedCalls } from './useSortedCalls';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'missed', label: 'Missed' },
  { value: 'mine', label: 'Mine' },
] as const;
type CallFilter = (typeof FILTER_OPTIONS)[number]['value'];

const EMPTY_TEXTS: Record<CallFilter, { title: string; message: string }> = {
  all: {
    title: 'No calls yet',
    message: 'Every call on the business number shows up here, with its summary.',
  },
  missed: { title: 'No missed calls', message: 'Incoming calls that nobody answers show up here.' },
  mine: {
    title: 'No calls of your own yet',
    message: 'The calls that you make and take show up here.',
  },
};

function matchesFilter(call: Call, filter: CallFilter, userId: string): boolean {
  if (filter === 'missed') return isMissedIncomingCall(call);
  return filter === 'all' || call.userId === userId;
}

const renderRow = (call: Call): ReactElement => <CallRow call={call} />;

export function CallsScreen(): ReactElement {
  const { user } = useMember();
  const { timeZone, today } = useLocale();
  const calls = useSortedCalls();
  const olderCalls = useOlderCalls(null);
  const [filter, setFilter] = useState<CallFilter>('all');

  const sections = useMemo(() => {
    const matchingCalls = calls.filter((call) => matchesFilter(call, filter, user.id));
    return groupCallsByDay(matchingCalls, timeZone).map((day) => ({
      key: day.localDate,
      header: { title: formatDay(day.localDate, today), detail: String(day.calls.length) },
      items: day.calls,
    }));
  }, [calls, filter, timeZone, today, user.id]);

  return (
    <Screen>
      <TabHeader title="Calls">
        <IconButton
          label="Dial a number"
          icon="keypad"
          tone="primary"

          onPress={MAKE_CALL_ACTION.onPress}
        />
      </TabHeader>
      <View style={layout.gutter}>
        <Chips label="Filter calls" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      </View>
      <SyncGate subject="The call list">
        <CardList
          filterKey={filter}
          sections={sections}
          renderRow={renderRow}
          onEndReached={olderCalls.loadMore}
          footer={<OlderCallsFooter olderCalls={olderCalls} />}
          emptyState={
            <EmptyState illustration="speech" action={MAKE_CALL_ACTION} {...EMPTY_TEXTS[filter]} />
          }
        />
      </SyncGate>
    </Screen>
  );
}

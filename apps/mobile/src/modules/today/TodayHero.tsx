import { getFirstName } from '@callega/core/contacts';
import { TZDate } from '@date-fns/tz';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, HeroCard, HeroFigure, HeroTiles, ScalePressable, Text } from '../../components';
import { formatLocalDate, getStartOfLocalDate } from '../../formatting/dates';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useNow } from '../../hooks/useNow';
import { useDocuments, useMember } from '../../sync';
import { spacing } from '../../theme';
import { useWorkList } from '../ai-tasks/useWorkList';
import { useLocale } from '../organization/LocaleContext';
import { useBusinessNumber } from '../organization/useBusinessNumber';

const GREETING_INTERVAL_MS = 60_000;

function getGreeting(hour: number): string {
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

interface TodayHeroProps {
  attentionCount: number;
  dueItemCount: number;
}

export function TodayHero({ attentionCount, dueItemCount }: TodayHeroProps): ReactElement {
  const { user } = useMember();
  const { timeZone, today } = useLocale();
  const businessNumber = useBusinessNumber();
  const isCompact = useIsCompact();
  const calls = useDocuments('calls');
  const { ready, underway, returned } = useWorkList();
  const hour = new TZDate(useNow(GREETING_INTERVAL_MS), timeZone).getHours();

  const callCount = useMemo(() => {
    const startOfToday = getStartOfLocalDate(today, timeZone);
    return calls.filter((call) => call.userId === user.id && call.startedAt >= startOfToday).length;
  }, [calls, timeZone, today, user.id]);

  const header = (
    <>
      <View style={styles.title}>
        <Text role="heading" variant="title">
          Today
        </Text>
        <Text variant="caption" color="textMuted">
          {formatLocalDate(today, 'EEEE d MMMM', today)}
        </Text>
      </View>
      <ScalePressable
        aria-label="Settings"
        onPress={() => router.navigate('/settings')}
        style={styles.avatar}
      >
        <Avatar name={user.displayName} />
      </ScalePressable>
    </>
  );

  const attentionText =
    attentionCount === 1 ? '1 call needs you' : `${attentionCount} calls need you`;
  return (
    <HeroCard header={header}>
      <View>
        <Text variant="caption" color="heroAccent">
          {attentionCount > 0
            ? `${getGreeting(hour)}, ${getFirstName(user.displayName)}`
            : 'Your business number'}
        </Text>
        <Text variant={isCompact ? 'title' : 'display'} color="heroText">
          {attentionCount > 0 ? attentionText : businessNumber}
        </Text>
      </View>
      <HeroTiles>
        <HeroFigure
          label="Calls"
          value={String(callCount)}
          onPress={() => router.navigate('/calls')}
        />
        <HeroFigure
          label="Actions due"
          value={String(dueItemCount)}
          onPress={() => router.navigate('/action-items')}
        />
        <HeroFigure
          label="AI tasks"
          value={String(ready.length + underway.length + returned.length)}
          onPress={() => router.navigate('/work-list')}
        />
      </HeroTiles>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  avatar: { marginVertical: -spacing.xs, marginRight: -spacing.sm },
});

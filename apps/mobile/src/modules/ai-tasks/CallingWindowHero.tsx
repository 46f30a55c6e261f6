import type { Organization } from '@callega/core/documents';
import { getWindowStatus } from '@callega/core/scheduling';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hero, IconTile, layout, Text } from '../../components';
import { type DateContext, formatTime, formatUpcomingTime } from '../../formatting/dates';
import { useNow } from '../../hooks/useNow';
import { useMember } from '../../sync';
import { spacing } from '../../theme';
import { useLocale } from '../organization/LocaleContext';

const STATUS_INTERVAL_MS = 5000;

function getWindowStatusTexts(
  organization: Organization,
  now: Date,
  dateContext: DateContext,
): { state: string; detail: string } {
  const { subscriptionActive, timeZone, callingWindow } = organization;
  if (!subscriptionActive) {
    return { state: 'paused', detail: 'Tasks wait until the subscription is active' };
  }
  const status = getWindowStatus({ now, timeZone, callingWindow });
  if (status.isOpen) {
    return {
      state: 'on duty',
      detail: `Calls until ${formatTime(status.closesAt, timeZone)} today`,
    };
  }
  if (status.opensAt === null) {
    return { state: 'off duty', detail: 'An admin can set calling hours in Settings' };
  }
  return {
    state: 'off duty',
    detail: `Calls again ${formatUpcomingTime(status.opensAt, dateContext)}`,
  };
}

export function CallingWindowHero(): ReactElement {
  const { state, detail } = getWindowStatusTexts(
    useMember().organization,
    useNow(STATUS_INTERVAL_MS),
    useLocale(),
  );
  return (
    <Hero>
      <View accessible style={styles.row}>
        <IconTile icon="ai" tone="hero" weight="fill" />
        <View style={layout.fill}>
          <Text variant="bodyStrong" color="heroText">
            Your digital colleague is {state}
          </Text>
          <Text variant="caption" color="heroAccent">
            {detail}
          </Text>
        </View>
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

import { getFirstName } from '@callega/core/contacts';
import type { Call } from '@callega/core/documents';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, layout, ListRow, Text } from '../../components';
import { formatTime } from '../../formatting/dates';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { CallButton } from '../dialer/CallButton';
import { useLocale } from '../organization/LocaleContext';
import { useOwnership } from '../organization/useOwnership';
import { getCallDurationText, getCallIcon, getCallResultText } from './callDescriptions';
import { isCallUnanswered, isMissedIncomingCall } from './callSelectors';
import { useCallParty } from './useCallParty';

export const CallRow = memo(function CallRow({ call }: { call: Call }): ReactElement {
  const { timeZone } = useLocale();
  const isLargeText = useIsLargeText();
  const { name } = useCallParty(call);
  const { colleagueName } = useOwnership(call.userId);
  const detail = colleagueName === null ? getCallDurationText(call) : getFirstName(colleagueName);
  return (
    <ListRow
      title={name}
      subtitle={getCallResultText(call)}
      subtitleColor={
        isMissedIncomingCall(call) || call.processing === 'failed' ? 'warning' : 'textMuted'
      }
      maxLineCount={1}
      leading={<IconTile {...getCallIcon(call)} />}
      detail={
        <View style={isLargeText ? [layout.wrappingRow, layout.fill] : styles.detailColumn}>
          <Text variant="captionMedium">{formatTime(call.startedAt, timeZone)}</Text>
          {detail !== null && (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {detail}
            </Text>
          )}
        </View>
      }
      trailingControl={
        isCallUnanswered(call) && (
          <CallButton contactId={call.contactId} remoteNumber={call.remoteNumber} />
        )
      }
      onPress={() => router.navigate(`/call/${call.id}`)}
    />
  );
});

const styles = StyleSheet.create({
  detailColumn: { maxWidth: '30%', alignItems: 'flex-end', gap: 2 },
});

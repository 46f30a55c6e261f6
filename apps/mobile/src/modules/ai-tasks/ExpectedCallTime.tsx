import type { Contact } from '@callega/core/documents';
import { countOutgoingCallsToday, getNextAttempt } from '@callega/core/scheduling';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, layout, Text } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useDocuments, useMember } from '../../sync';
import { useLocale } from '../organization/LocaleContext';
import { getWaitLine } from './taskDescriptions';

const ESTIMATE_INTERVAL_MS = 5000;

export function ExpectedCallTime({
  contact,
  notBefore,
}: {
  contact: Contact;
  notBefore: Date | null;
}): ReactElement {
  const { timeZone, callingWindow } = useMember().organization;
  const locale = useLocale();
  const calls = useDocuments('calls');
  const now = useNow(ESTIMATE_INTERVAL_MS);

  const { startsAt, waitReason } = getNextAttempt({
    now,
    timeZone,
    callingWindow,
    notBefore: notBefore ?? now,
    lastAttemptAt: null,
    outgoingCallCountToday: countOutgoingCallsToday(calls, contact.phones, now, timeZone),
  });
  const { icon, text } =
    waitReason === null
      ? ({ icon: 'ai', text: 'Calls right away' } as const)
      : getWaitLine({ nextAttemptAt: startsAt, waitReason }, locale);

  return (
    <View style={[layout.row, styles.row]}>
      <Icon name={icon} color="ai" size={16} />
      <Text variant="captionMedium" color="ai" style={layout.shrink}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
});

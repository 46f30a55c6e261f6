import type { Contact } from '@callega/core/documents';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, layout } from '../../components';
import { useIsCompact } from '../../hooks/useIsCompact';
import { usePlaceCall } from '../dialer/usePlaceCall';
import { useSubscriptionGuard } from '../organization/useSubscriptionGuard';

export function ContactActions({ contact }: { contact: Contact }): ReactElement {
  const placeCall = usePlaceCall();
  const buttonStyle = useIsCompact() ? styles.compactButton : layout.fill;
  const createTask = useSubscriptionGuard(() =>
    router.navigate({ pathname: '/task/new', params: { contactId: contact.id } }),
  );
  return (
    <View style={layout.wrappingRow}>
      <Button
        label="Call"
        icon="phone"
        style={buttonStyle}
        onPress={() => placeCall(contact.phones[0], contact)}
      />
      {contact.kind === 'candidate' && (
        <Button label="New AI task" icon="ai" tone="ai" style={buttonStyle} onPress={createTask} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  compactButton: { flexGrow: 1 },
});

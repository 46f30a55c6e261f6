import type { Contact } from '@callega/core/documents';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, layout } from '../../components';
import { usePlaceCall } from '../dialer/usePlaceCall';
import { useSubscriptionGuard } from '../organization/useSubscriptionGuard';

export function ContactActions({ contact }: { contact: Contact }): ReactElement {
  const placeCall = usePlaceCall();
  const createTask = useSubscriptionGuard(() =>
    router.navigate({ pathname: '/task/new', params: { contactId: contact.id } }),
  );
  return (
    <View style={layout.wrappingRow}>
      <Button
        label="Call"
        icon="phone"
        style={styles.button}
        onPress={() => placeCall(contact.phones[0], contact)}
      />
      {contact.kind === 'candidate' && (
        <Button
          label="New AI task"
          icon="ai"
          tone="ai"
          style={styles.button}
          onPress={createTask}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '48%' },
});

import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { layout, Text } from '../../components';
import { useBusinessNumber } from '../organization/useBusinessNumber';
import { CallControl, CallControlRow } from './CallControl';
import { CallPartyHeading } from './CallPartyHeading';
import type { IncomingCall } from './callState';
import { LastCallCard } from './LastCallCard';
import { useIncomingCallActions } from './useIncomingCallActions';
import { useLiveCallParty } from './useLiveCallParty';

export function IncomingCallView({ call }: { call: IncomingCall }): ReactElement {
  const party = useLiveCallParty(call);
  const businessNumber = useBusinessNumber();
  const { answerCall, declineCall } = useIncomingCallActions(call.callId);
  return (
    <>
      <ScrollView contentContainerStyle={[layout.gutter, layout.centered]}>
        <CallPartyHeading party={party} isRinging>
          <Text variant="bodyMedium" color="heroText">
            Incoming call
          </Text>
          <Text variant="caption" color="heroAccent">
            To {businessNumber}
          </Text>
        </CallPartyHeading>
        {party.contact && <LastCallCard contactId={party.contact.id} />}
      </ScrollView>
      <CallControlRow>
        <CallControl label="Decline" icon="hangUp" tone="negative" onPress={declineCall} />
        <CallControl label="Answer" icon="phone" tone="positive" onPress={answerCall} />
      </CallControlRow>
    </>
  );
}

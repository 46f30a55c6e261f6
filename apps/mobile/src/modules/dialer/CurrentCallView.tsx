import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { ConfirmDialog, layout, Text } from '../../components';
import { useBusinessNumber } from '../organization/useBusinessNumber';
import { CallPartyHeading } from './CallPartyHeading';
import { useCallController } from './CallProvider';
import type { CurrentCall } from './callState';
import { CallStatusText } from './CallStatusText';
import { CurrentCallControls } from './CurrentCallControls';
import { DtmfKeypad } from './DtmfKeypad';
import { LastCallCard } from './LastCallCard';
import { useLiveCallParty } from './useLiveCallParty';

export function CurrentCallView({ call }: { call: CurrentCall }): ReactElement {
  const { overrideDailyLimit, dismissCall } = useCallController();
  const party = useLiveCallParty(call);
  const businessNumber = useBusinessNumber();
  const [isKeypadRequested, setIsKeypadRequested] = useState(false);
  const isKeypadOpen = isKeypadRequested && call.phase === 'active';
  const numberText =
    call.direction === 'out' ? `Calling as ${businessNumber}` : `To ${businessNumber}`;
  const callCountText = call.outgoingCallCount === 2 ? 'twice' : `${call.outgoingCallCount} times`;

  return (
    <>
      {isKeypadOpen ? (
        <DtmfKeypad call={call} partyName={party.name} />
      ) : (
        <ScrollView contentContainerStyle={layout.gutter}>
          <CallPartyHeading party={party} isRinging={call.phase === 'ringing'}>
            <CallStatusText call={call} />
            <Text variant="caption" color="heroAccent" isCentered>
              {call.failureMessage ?? numberText}
            </Text>
          </CallPartyHeading>
          {party.contact && <LastCallCard contactId={party.contact.id} />}
        </ScrollView>
      )}
      <CurrentCallControls
        call={call}
        contact={party.contact}
        isKeypadOpen={isKeypadOpen}
        onToggleKeypad={() => setIsKeypadRequested(!isKeypadOpen)}
      />
      {call.phase === 'confirming' && (
        <ConfirmDialog
          icon="outgoingCall"
          title={`Already called ${callCountText} today`}
          message={`Your organization calls ${party.name} at most twice a day, unless you decide otherwise.`}
          confirmLabel="Call anyway"
          onConfirm={overrideDailyLimit}
          onCancel={dismissCall}
        />
      )}
    </>
  );
}

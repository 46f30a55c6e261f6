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
import { RedialControls } from './RedialControls';
import { useLiveCallParty } from './useLiveCallParty';

const DEFAULT_FAILURE_MESSAGE = 'Check the number and your connection.';

export function CurrentCallView({ call }: { call: CurrentCall }): ReactElement {
  const { overrideDailyLimit, dismissCall } = useCallController();
  const party = useLiveCallParty(call);
  const businessNumber = useBusinessNumber();
  const [isKeypadRequested, setIsKeypadRequested] = useState(false);
  const isKeypadOpen = isKeypadRequested && call.phase === 'active';
  const wasUnanswered =
    call.phase === 'ended' && call.answeredAt === null && call.endReason !== 'cancelled';
  const numberText =
    call.direction === 'out' ? `Calling as ${businessNumber}` : `To ${businessNumber}`;
  const callCountText = call.outgoingCallCount === 2 ? 'twice' : `${call.outgoingCallCount} times`;

  return (
    <>
      {isKeypadOpen ? (
        <DtmfKeypad call={call} partyName={party.name} />
      ) : (
        <ScrollView contentContainerStyle={[layout.gutter, layout.centered]}>
          <CallPartyHeading party={party} isRinging={call.phase === 'ringing'}>
            <CallStatusText call={call} />
            <Text variant="caption" color="heroAccent" isCentered>
              {call.endReason === 'failed'
                ? (call.failureMessage ?? DEFAULT_FAILURE_MESSAGE)
                : numberText}
            </Text>
          </CallPartyHeading>
          {party.contact && <LastCallCard contactId={party.contact.id} />}
        </ScrollView>
      )}
      {wasUnanswered ? (
        <RedialControls call={call} contact={party.contact} />
      ) : (
        <CurrentCallControls
          call={call}
          isKeypadOpen={isKeypadOpen}
          onToggleKeypad={() => setIsKeypadRequested(!isKeypadOpen)}
        />
      )}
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

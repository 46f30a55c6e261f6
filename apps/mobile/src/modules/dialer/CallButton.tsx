import type { Call } from '@callega/core/documents';
import type { ReactElement } from 'react';

import { IconButton } from '../../components';
import { useCallParty } from '../calls/useCallParty';
import { usePlaceCall } from './usePlaceCall';

/** Calls `remoteNumber` with one tap. Renders nothing for a withheld number. */
export function CallButton({
  contactId,
  remoteNumber,
}: Pick<Call, 'contactId' | 'remoteNumber'>): ReactElement | null {
  const { name, contact } = useCallParty({ contactId, remoteNumber });
  const placeCall = usePlaceCall();
  if (remoteNumber === null) return null;
  return (
    <IconButton
      label={`Call ${name}`}
      icon="phone"
      tone="accent"
      weight="fill"
      onPress={() => placeCall(remoteNumber, contact)}
    />
  );
}

import { useMemo } from 'react';

import { useDocuments } from '../../sync';
import { type CallParty, useCallParty } from '../calls/useCallParty';
import { findContactByNumber } from '../contacts/findContactByNumber';
import type { IncomingCall } from './callState';

/** Identifies the other party by number when the call was not placed from a contact. */
export function useLiveCallParty({
  remoteNumber,
  contactId,
}: IncomingCall & { contactId?: string | null }): CallParty {
  const contacts = useDocuments('contacts');
  const matchedContactId = useMemo(
    () => contactId ?? findContactByNumber(contacts, remoteNumber)?.id ?? null,
    [contactId, contacts, remoteNumber],
  );
  return useCallParty({ contactId: matchedContactId, remoteNumber });
}

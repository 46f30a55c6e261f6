import { contactSchema, getCollectionPath } from '@callega/core/documents';
import { Button, type ChoiceOption } from '@callega/mobile/src/components';
import { collection, type Firestore, getDocs, limit, orderBy, query } from 'firebase/firestore';
import { type ReactElement, useCallback, useState } from 'react';

import type { DevServices } from '../createDevServices';
import { ChipsField } from './ChipsField';
import type { OrganizationControlProps } from './OrganizationControlProps';
import { placeIncomingCall, type RingOutcome } from './placeIncomingCall';
import { showRequestError, useRequest } from './useRequest';

const MAX_CONTACT_COUNT = 6;

interface Caller {
  label: string;
  remoteNumber: string | null;
}

const OTHER_CALLERS: Caller[] = [
  { label: 'Unknown number', remoteNumber: '+31613579246' },
  { label: 'Private number', remoteNumber: null },
];
const OUTCOME_OPTIONS: ChoiceOption<RingOutcome>[] = [
  { value: 'keepsRinging', label: 'Keeps ringing' },
  { value: 'callerHangsUp', label: 'The caller hangs up' },
  { value: 'colleagueAnswers', label: 'A colleague answers' },
];

async function loadRecentContacts(firestore: Firestore, orgId: string): Promise<Caller[]> {
  const contacts = collection(firestore, getCollectionPath(orgId, 'contacts'));
  const snapshot = await getDocs(
    query(contacts, orderBy('serverUpdatedAt', 'desc'), limit(MAX_CONTACT_COUNT)),
  );
  return snapshot.docs
    .map((document) => contactSchema.parse(document.data()))
    .filter((contact) => contact.deletedAt === null)
    .map((contact) => ({ label: contact.name, remoteNumber: contact.phones[0] }));
}

async function loadColleagueId(
  { devClient, auth }: DevServices,
  orgId: string,
): Promise<string | undefined> {
  const { userIds } = await devClient.getOrganization({ orgId });
  return Object.values(userIds).find((userId) => userId !== auth.currentUser?.uid);
}

export function IncomingCallControls({
  services,
  orgId,
  onRing,
}: OrganizationControlProps & { onRing(): void }): ReactElement {
  const [callerIndex, setCallerIndex] = useState(0);
  const [outcome, setOutcome] = useState<RingOutcome>('keepsRinging');
  const [contacts = []] = useRequest(
    useCallback(() => loadRecentContacts(services.firestore, orgId), [services, orgId]),
  );
  const [colleagueId] = useRequest(
    useCallback(() => loadColleagueId(services, orgId), [services, orgId]),
  );
  const callers = [...OTHER_CALLERS, ...contacts];

  function ringApp(): void {
    const remoteNumber = callers[callerIndex]?.remoteNumber ?? null;
    const plan = { orgId, remoteNumber, outcome, colleagueId };
    onRing();
    placeIncomingCall(services.devClient, plan).catch(showRequestError);
  }

  return (
    <>
      <ChipsField
        label="Caller"
        options={callers.map(({ label }, index) => ({ value: index, label }))}
        value={callerIndex}
        onChange={setCallerIndex}
      />
      <ChipsField
        label="After 5 seconds"
        hint="A call rings its owner first, and all members after 15 seconds."
        options={OUTCOME_OPTIONS.filter(
          ({ value }) => value !== 'colleagueAnswers' || colleagueId !== undefined,
        )}
        value={outcome}
        onChange={setOutcome}
      />
      <Button label="Ring the app" icon="incomingCall" onPress={ringApp} />
    </>
  );
}

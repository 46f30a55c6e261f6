import { getOrganizationPath, organizationSchema, userSchema } from '@callega/core/documents';
import { doc, type DocumentReference, onSnapshot } from 'firebase/firestore';
import type { z } from 'zod';

import { areValuesEqual } from '../queue/fieldPaths';
import type { Member } from '../store/SyncState';
import type { Connection } from '../SyncOptions';
import { getCollectionReference, parseSnapshots } from './firestoreAccess';

/** Keeps the User and Organization documents current until the connection closes. */
export function syncMember(connection: Connection, onMemberRemoved: () => void): void {
  const { firestore, orgId, userId, store, signal, onError } = connection;
  const member: Partial<Member> = { ...store.getState().member };

  function listenToDocument<Key extends keyof Member>(
    key: Key,
    reference: DocumentReference,
    schema: z.ZodType<Member[Key]>,
  ): void {
    const unsubscribe = onSnapshot(
      reference,
      (snapshot) => {
        if (snapshot.data() === undefined) {
          if (snapshot.metadata.fromCache) store.setState({ failure: 'unreachable' });
          else onMemberRemoved();
          return;
        }
        const [document] = parseSnapshots(schema, [snapshot]);
        if (document === undefined || areValuesEqual(document, member[key])) return;
        member[key] = document;
        const { user, organization } = member;
        if (user && organization) store.setState({ member: { user, organization } });
      },
      onError,
    );
    signal.addEventListener('abort', unsubscribe);
  }

  listenToDocument('user', doc(getCollectionReference(connection, 'users'), userId), userSchema);
  listenToDocument('organization', doc(firestore, getOrganizationPath(orgId)), organizationSchema);
}

import { Emitter } from '@callega/mobile/src/adapters/Emitter';
import { ToastHost } from '@callega/mobile/src/components';
import { CallProvider } from '@callega/mobile/src/modules/dialer/CallProvider';
import { LocaleProvider } from '@callega/mobile/src/modules/organization/LocaleContext';
import type { CallEvent } from '@callega/mobile/src/services/CallService';
import { ServicesContext } from '@callega/mobile/src/services/ServicesContext';
import { SyncEngineContext } from '@callega/mobile/src/sync/react/SyncEngineContext';
import { SYNCED_COLLECTION_NAMES } from '@callega/mobile/src/sync/store/collections';
import { SyncEngine } from '@callega/mobile/src/sync/SyncEngine';
import { act, render } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import { buildOrganization, buildUser, TEST_TIME } from '../support/documents';
import { MemoryStorage } from '../support/sync/MemoryStorage';

const SESSION = { orgId: 'org-1', userId: 'user-1' };
const clock = { now: () => TEST_TIME };
const createNoopSubscription = () => () => {};

/** The engine is never started, so edits stay in its queue. */
function createEngine(documentsByCollection: Record<string, { id: string }[]>) {
  const engine = new SyncEngine({
    ...SESSION,
    clock,
    storage: new MemoryStorage(),
    generateId: randomUUID,
  });
  engine.store.setState({ member: { user: buildUser(), organization: buildOrganization() } });
  for (const name of SYNCED_COLLECTION_NAMES) {
    const entries = documentsByCollection[name]?.map((document) => [document.id, document]);
    engine.store.setReplica(name, { documents: new Map(entries), cursorMs: 0 });
  }
  return engine;
}

/** Renders `element` as a signed-in member's only screen, without a backend. */
export async function renderMemberScreen(
  element: ReactElement,
  documentsByCollection = {},
  { isOnline = true } = {},
) {
  const callEvents = new Emitter<CallEvent>();
  const services = {
    clock,
    networkService: { isOnline: () => isOnline, onChange: createNoopSubscription },
    permissionService: { getStatus: async () => 'granted', onChange: createNoopSubscription },
    callService: {
      connect: createNoopSubscription,
      onEvent: (listener) => callEvents.subscribe(listener),
    },
  };
  await render(
    <ServicesContext value={services}>
      <SyncEngineContext value={createEngine(documentsByCollection)}>
        <CallProvider {...SESSION}>
          <LocaleProvider>
            <ExpoRoot context={getMockContext({ index: () => element })} />
            <ToastHost />
          </LocaleProvider>
        </CallProvider>
      </SyncEngineContext>
    </ServicesContext>,
  );
  return { emitCallEvent: (event: CallEvent) => act(() => callEvents.emit(event)) };
}

import type { ReactElement } from 'react';

import { useSessionState } from '../modules/auth/SessionProvider';
import { CallProvider } from '../modules/dialer/CallProvider';
import { LocaleProvider } from '../modules/organization/LocaleContext';
import { SyncProvider } from '../sync';
import { MemberGate } from './MemberGate';
import { MemberStack } from './MemberStack';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

export function MemberLayout(): ReactElement | null {
  const state = useSessionState();
  if (state.status !== 'signedIn') return null;
  const { orgId, userId } = state.session;
  return (
    <SyncProvider key={userId} orgId={orgId} userId={userId}>
      <CallProvider orgId={orgId} userId={userId}>
        <ScreenErrorBoundary>
          <MemberGate>
            <LocaleProvider>
              <MemberStack />
            </LocaleProvider>
          </MemberGate>
        </ScreenErrorBoundary>
      </CallProvider>
    </SyncProvider>
  );
}

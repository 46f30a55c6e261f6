import type { ReactNode } from 'react';

import { EmptyState, Screen, ScrollContent } from '../components';
import { useSignOut } from '../modules/auth/useSignOut';
import { SyncGate } from '../modules/organization/SyncGate';
import { useHasMember, useSyncStatus } from '../sync';

/** Renders `children` once the user and the organization are loaded. */
export function MemberGate({ children }: { children: ReactNode }): ReactNode {
  const status = useSyncStatus();
  const hasMember = useHasMember();
  const signOut = useSignOut();

  if (status === 'accessRevoked') {
    return (
      <Screen>
        <ScrollContent isCentered>
          <EmptyState
            illustration="lock"
            title="You no longer have access"
            message="Your account was removed from this organization. Ask your admin if that is a mistake."
            action={{ label: 'Sign out', isLoading: signOut.isRunning, onPress: signOut.run }}
          />
        </ScrollContent>
      </Screen>
    );
  }
  if (hasMember) return children;
  return (
    <Screen>
      <SyncGate subject="Your day" hasHero />
    </Screen>
  );
}

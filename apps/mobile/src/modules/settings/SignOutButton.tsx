import { type ReactElement, useState } from 'react';

import { Button, ConfirmDialog, showToast } from '../../components';
import { formatCount } from '../../formatting/text';
import { usePendingEditCount } from '../../sync';
import { useSignOut } from '../auth/useSignOut';
import { useLiveCallState } from '../dialer/CallProvider';
import { hasLiveCall } from '../dialer/callState';

export function SignOutButton(): ReactElement {
  const signOut = useSignOut();
  const pendingEditCount = usePendingEditCount();
  const isCallLive = useLiveCallState(hasLiveCall);
  const [isConfirming, setIsConfirming] = useState(false);

  function requestSignOut(): void {
    if (isCallLive) showToast('Finish your call before you sign out.');
    else if (pendingEditCount > 0) setIsConfirming(true);
    else void signOut.run();
  }

  return (
    <>
      <Button
        label="Sign out"
        tone="danger"
        isLoading={signOut.isRunning}
        onPress={requestSignOut}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="offline"
          title={`${formatCount(pendingEditCount, 'change')} not synced`}
          message="Signing out discards what has not synced. Connect to the internet first to keep it."
          confirmLabel="Sign out anyway"
          isDestructive
          onConfirm={signOut.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

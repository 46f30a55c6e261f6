import type { ReactElement } from 'react';

import { EmptyState, Screen, ScrollContent, showToast } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { showRequestError } from '../../services/showErrors';
import { useSessionController, useSessionState } from './SessionProvider';
import type { Session } from './storedSession';

export function SubscriptionRequiredScreen(): ReactElement | null {
  const controller = useSessionController();
  const state = useSessionState();

  const retryCheck = useAsyncAction(async (session: Session) => {
    await controller.checkSubscription(session);
    if (controller.store.getState().status !== 'signedIn') {
      showToast('No active subscription found yet');
    }
  }, showRequestError);

  if (state.status !== 'subscriptionRequired') return null;
  return (
    <Screen>
      <ScrollContent isCentered>
        <EmptyState
          illustration="lock"
          title="Subscription required"
          message={
            state.hasCheckFailed
              ? 'We could not check your organization’s subscription. Check your connection and retry.'
              : 'Your organization has no active Callega subscription. Ask your admin, then retry.'
          }
          action={{
            label: 'Retry',
            isLoading: retryCheck.isRunning,
            onPress: () => retryCheck.run(state.session),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}

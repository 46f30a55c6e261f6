import { showToast } from '../../components';
import { REFUSAL_MESSAGES } from '../../services/getErrorMessage';
import { useMember } from '../../sync';

/** Returns `action`, or during a lapse a function that explains why it is unavailable. */
export function useSubscriptionGuard(action: () => void): () => void {
  const { subscriptionActive } = useMember().organization;
  return subscriptionActive ? action : () => showToast(REFUSAL_MESSAGES.subscriptionInactive);
}

import { type AsyncAction, useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../services/ServicesContext';
import { showRequestError } from '../../services/showErrors';
import { useSyncControls } from '../../sync';
import { useSessionController } from './SessionProvider';

/** Clears the cache, the write queue and the badge, then ends the session. */
export function useSignOut(): AsyncAction<[]> {
  const { pushService } = useServices();
  const { prepareSignOut } = useSyncControls();
  const sessionController = useSessionController();
  return useAsyncAction(async () => {
    await prepareSignOut();
    await sessionController.signOut();
    await pushService.setBadge(0);
  }, showRequestError);
}

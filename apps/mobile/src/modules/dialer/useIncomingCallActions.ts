import { showToast } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../services/ServicesContext';
import { showRequestError } from '../../services/showErrors';
import { useCallController } from './CallProvider';

interface IncomingCallActions {
  answerCall(): void;
  declineCall(): void;
}

export function useIncomingCallActions(callId: string): IncomingCallActions {
  const { callService } = useServices();
  const controller = useCallController();
  const answerCall = useAsyncAction(
    () => controller.answerCall(callId),
    () => showToast('The call could not be answered.'),
  );
  const declineCall = useAsyncAction(() => callService.declineCall(callId), showRequestError);
  return { answerCall: answerCall.run, declineCall: declineCall.run };
}

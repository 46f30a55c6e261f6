import type { Call, ProcessingError } from '@callega/core/documents';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, TextButton } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { callFunction } from '../../../services/callFunction';
import { useServices } from '../../../services/ServicesContext';
import { showRequestError } from '../../../services/showErrors';
import { useIsOnline } from '../../../services/useIsOnline';
import { spacing } from '../../../theme';
import { getCallResultText } from '../../calls/callDescriptions';
import { isCallProcessing } from '../../calls/callSelectors';
import { useCallParty } from '../../calls/useCallParty';
import { usePlaceCall } from '../../dialer/usePlaceCall';
import { useOwnership } from '../../organization/useOwnership';
import { ProcessingSteps } from './ProcessingSteps';
import { useReviewAction } from './useReviewAction';

const FAILURE_MESSAGES: Record<ProcessingError, string> = {
  uploadFailed: 'The recording could not be uploaded. Retry to send it again.',
  invalidAudio: 'The recording is damaged or incomplete, so it could not be read.',
  recordingTooLong: 'Recordings longer than 3 hours cannot be summarized.',
  transcriptionFailed: 'The recording is safe, but it could not be transcribed.',
  timeout: 'The recording took too long to arrive or to process.',
  internal: 'The recording is safe, but something went wrong while processing it.',
};

function ProcessingFailure({ call }: { call: Call }): ReactElement {
  const { functions } = useServices();
  const { canEdit } = useOwnership(call.userId);
  const canRetry = canEdit && call.processingError !== 'recordingTooLong';
  const retry = useAsyncAction(
    () => callFunction(functions, 'retryProcessing', { callId: call.id }),
    showRequestError,
  );
  return (
    <EmptyState
      illustration="disconnected"
      title="Processing failed"
      message={FAILURE_MESSAGES[call.processingError ?? 'internal']}
      action={
        canRetry
          ? { label: 'Retry processing', isLoading: retry.isRunning, onPress: retry.run }
          : undefined
      }
    />
  );
}

function getMissingSummaryMessage(call: Call): string {
  if (call.status !== 'completed') return 'The call was not answered, so nothing was recorded.';
  return call.recordingDeletedAt === null
    ? 'Nobody could be heard on the recording, so there is nothing to summarize.'
    : 'The audio and the transcript of this call are gone.';
}

function MissingSummary({ call }: { call: Call }): ReactElement {
  const { contact } = useCallParty(call);
  const placeCall = usePlaceCall();
  const { remoteNumber } = call;
  const label = call.direction === 'in' ? 'Call back' : 'Call again';
  return (
    <EmptyState
      illustration="silence"
      title={getCallResultText(call)}
      message={getMissingSummaryMessage(call)}
      action={
        remoteNumber === null
          ? undefined
          : { label, icon: 'phone', onPress: () => placeCall(remoteNumber, contact) }
      }
    />
  );
}

/** Takes the summary's position while there is none: live, processing, failed, missed or silent. */
export function CallStateCard({ call }: { call: Call }): ReactElement {
  const reviewAction = useReviewAction(call);

  const isOnline = useIsOnline();
  const isLive = call.status === 'ringing' || call.status === 'active';
  // The cached progress is stale while offline: the call may have ended since.
  if (!isOnline && (isLive || isCallProcessing(call))) {
    return (
      <EmptyState
        illustration="disconnected"
        title="Waiting for a connection"
        message="The summary appears here once you are back online."
      />
    );
  }
  if (isLive) {
    return (
      <EmptyState
        illustration={call.agent === 'ai' ? 'colleague' : 'speech'}
        title={getCallResultText(call)}
        message="The summary appears here moments after the call ends."
      />
    );
  }
  if (isCallProcessing(call)) return <ProcessingSteps processing={call.processing} />;
  return (
    <View>
      {call.processing === 'failed' ? (
        <ProcessingFailure call={call} />
      ) : (
        <MissingSummary call={call} />
      )}
      {reviewAction && (
        <View style={styles.reviewButton}>
          <TextButton {...reviewAction} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reviewButton: { marginTop: -spacing.lg },
});

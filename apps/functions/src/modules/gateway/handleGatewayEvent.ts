import type { GatewayEvent, GatewayEventType, GatewayResponses } from '@callega/core/api';

import type { Dependencies } from '../../services/Dependencies';
import { recordCallProgress } from '../calls/recordCallProgress';
import {
  handleRecordingUploaded,
  handleUploadFailed,
  handleUploadRequest,
  listUploadRetries,
} from '../processing/uploadEvents';
import { authorizeCall } from './authorizeCall';
import { handleIncomingCall } from './handleIncomingCall';
import { ringAllMembers } from './ringAllMembers';

export function handleGatewayEvent(
  dependencies: Dependencies,
  event: GatewayEvent,
): Promise<GatewayResponses[GatewayEventType]> {
  switch (event.type) {
    case 'authorizeCall':
      return authorizeCall(dependencies, event);
    case 'incomingCall':
      return handleIncomingCall(dependencies, event);
    case 'ringAllMembers':
      return ringAllMembers(dependencies, event);
    case 'ringing':
      return recordCallProgress(dependencies, event, () => ({ hasRung: true }));
    case 'answered':
      return recordCallProgress(dependencies, event, () => ({
        answer: { answeredAt: new Date(event.occurredAtMs), userId: event.userId },
      }));
    case 'ended':
      return recordCallProgress(dependencies, event, () => ({
        end: {
          endedAt: new Date(event.occurredAtMs),
          endReason: event.endReason,
          isEstimated: false,
        },
      }));
    case 'requestUpload':
      return handleUploadRequest(dependencies, event);
    case 'recordingUploaded':
      return handleRecordingUploaded(dependencies, event);
    case 'uploadFailed':
      return handleUploadFailed(dependencies, event);
    case 'listUploadRetries':
      return listUploadRetries(dependencies);
  }
}

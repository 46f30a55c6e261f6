import type { NotificationData } from '@callega/core/api';
import { type AiTask, TASK_TYPE_LABELS, type TaskOutcome } from '@callega/core/documents';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection } from '../../platform/firestore';
import type { PushNotification } from '../../services/PushSender';
import { loadRemotePartyName } from './loadRemotePartyName';

type NotificationText = Pick<PushNotification, 'title' | 'body'>;

const OUTCOME_TEXTS: Record<TaskOutcome, string> = {
  reached: 'was reached. Read the result and decide.',
  noAnswer: 'could not be reached.',
  voicemail: 'could not be reached. The call went to voicemail.',
  declinedAi: 'did not want to continue with the digital colleague.',
};

function getTaskText({ type, status, outcome }: AiTask, name: string): NotificationText {
  const label = TASK_TYPE_LABELS[type];
  if (status === 'failed' || outcome === null) {
    return { title: `${label} failed`, body: `The call to ${name} could not be completed.` };
  }
  return { title: `${label} returned`, body: `${name} ${OUTCOME_TEXTS[outcome]}` };
}

/** The text appears on the lock screen, so it holds nothing from a transcript or summary. */
export async function loadNotificationText(
  firestore: Firestore,
  orgId: string,
  data: NotificationData,
): Promise<NotificationText> {
  if (data.type === 'taskReturned') {
    const task = (await getCollection(firestore, orgId, 'aiTasks').doc(data.taskId).get()).data();
    if (task === undefined) throw new Error(`taskId ${data.taskId} does not exist`);
    return getTaskText(task, await loadRemotePartyName(firestore, { ...task, remoteNumber: null }));
  }

  const call = (await getCollection(firestore, orgId, 'calls').doc(data.callId).get()).data();
  if (call === undefined) throw new Error(`callId ${data.callId} does not exist`);
  const name = await loadRemotePartyName(firestore, call);
  if (data.type === 'missedCall') return { title: 'Missed call', body: name };
  return { title: 'Processing failed', body: `Open the call with ${name} to try again.` };
}

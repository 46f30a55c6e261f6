import { SERVER_UPDATED_AT } from '../../platform/firestore';
import type { Dependencies } from '../../services/Dependencies';
import { getFailedEnd } from '../calls/applyCallProgress';
import { recordCallProgress } from '../calls/recordCallProgress';
import { notifyTaskOwner } from './notifyTaskOwner';
import { getClosedSchedule } from './scheduleTask';
import { type AttemptKey, getTaskReference, isCurrentAttempt } from './taskReference';

/** Fails a task whose result is unknown. The person may have refused, so it is not redialed. */
export async function failAttempt(
  dependencies: Dependencies,
  attemptKey: AttemptKey,
): Promise<void> {
  const { firestore } = dependencies;
  await recordCallProgress(dependencies, attemptKey, ({ call, session }) =>
    call.endedAt === null ? { hasRung: session.isDialStarted, end: getFailedEnd(call) } : {},
  );

  const taskReference = getTaskReference(firestore, attemptKey);
  const failedTask = await firestore.runTransaction(async (transaction) => {
    const task = (await transaction.get(taskReference)).data();
    if (task === undefined || !isCurrentAttempt(task, attemptKey)) return null;
    transaction.update(taskReference, { ...getClosedSchedule('failed'), ...SERVER_UPDATED_AT });
    return task;
  });
  if (failedTask !== null) await notifyTaskOwner(dependencies, failedTask);
}

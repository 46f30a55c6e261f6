import { type AiTask, TASK_TYPE_LABELS } from '@callega/core/documents';
import { isTaskOpen } from '@callega/core/scheduling';
import type { ReactElement } from 'react';

import { BottomPanel, Screen, ScreenHeader, ScrollContent } from '../../components';
import { useCall, useDocument, useSyncControls, useSyncStatus } from '../../sync';
import { CallDetail } from '../call-detail/CallDetail';
import { useCallParty } from '../calls/useCallParty';
import { MissingDocumentScreen } from '../organization/MissingDocumentScreen';
import { DecisionPanel } from './DecisionPanel';
import { ScriptPreview } from './ScriptPreview';
import { TaskCard } from './TaskCard';
import { TaskDetails } from './TaskDetails';
import { TaskOutcomeHero } from './TaskOutcomeHero';
import { isTaskFinished } from './taskSelectors';

/** A task that has no call to show: it is open, cancelled, or ended before dialing. */
function TaskOverview({ task }: { task: AiTask }): ReactElement {
  const { name, contact } = useCallParty({ contactId: task.contactId, remoteNumber: null });
  return (
    <Screen>
      <ScreenHeader title={TASK_TYPE_LABELS[task.type]} subtitle={name} />
      <ScrollContent>
        {isTaskOpen(task) ? <TaskCard task={task} /> : <TaskOutcomeHero task={task} />}
        <TaskDetails task={task} />
        {isTaskOpen(task) && contact && (
          <ScriptPreview
            contact={contact}
            ownerId={task.createdBy}
            taskType={task.type}
            instructions={task.instructions}
          />
        )}
      </ScrollContent>
      {isTaskFinished(task) && (
        <BottomPanel>
          <DecisionPanel task={task} />
        </BottomPanel>
      )}
    </Screen>
  );
}

export function TaskResultScreen({ taskId }: { taskId: string }): ReactElement {
  const syncStatus = useSyncStatus();
  const syncControls = useSyncControls();
  const task = useDocument('aiTasks', taskId);
  const resultCallId = task && isTaskFinished(task) ? task.lastCallId : null;
  const { status, call, retry } = useCall(resultCallId);

  if (!task) {
    return (
      <MissingDocumentScreen subject="Task" status={syncStatus} onRetry={syncControls.retry} />
    );
  }
  if (resultCallId === null) return <TaskOverview task={task} />;
  return call ? (
    <CallDetail call={call} />
  ) : (
    <MissingDocumentScreen subject="Call" status={status} onRetry={retry} />
  );
}

import { type AiTask, type Call, FACT_FIELDS } from '@callega/core/documents';
import type { ReactElement } from 'react';

import { ScrollContent, Skeleton } from '../../../components';
import { TaskAnswers } from '../../ai-tasks/TaskAnswers';
import { TaskDetails } from '../../ai-tasks/TaskDetails';
import { TaskOutcomeHero } from '../../ai-tasks/TaskOutcomeHero';
import { isTaskResult } from '../../ai-tasks/taskSelectors';
import { getCorrectedSummary } from '../../calls/callDescriptions';
import { isCallProcessing } from '../../calls/callSelectors';
import { ColleagueNotice } from '../../organization/ColleagueNotice';
import { AboutCall } from './AboutCall';
import { Agreements } from './Agreements';
import { AttentionNotices } from './AttentionNotices';
import { CallActionItems } from './CallActionItems';
import { CallStateCard } from './CallStateCard';
import { DisclosureBadge } from './DisclosureBadge';
import { SummaryOverview } from './SummaryOverview';

interface SummaryTabProps {
  call: Call;
  task: AiTask | undefined;
}

/** Leads with the facts, or with the outcome when the digital colleague collected none. */
function CallOverview({ call, task }: SummaryTabProps): ReactElement {
  const summary = getCorrectedSummary(call);
  const hasFacts = summary !== null && FACT_FIELDS.some((field) => summary[field] !== null);
  if (task && isTaskResult(task, call) && task.outcome !== 'reached' && !hasFacts) {
    return <TaskOutcomeHero task={task} />;
  }
  return summary ? (
    <SummaryOverview call={call} summary={summary} />
  ) : (
    <CallStateCard call={call} />
  );
}

export function SummaryTab({ call, task }: SummaryTabProps): ReactElement {
  return (
    <ScrollContent>
      <ColleagueNotice ownerId={call.userId} subject="call" />
      <CallOverview call={call} task={task} />
      {call.summary && call.processing === 'failed' && <CallStateCard call={call} />}
      {call.disclosedAt !== null && <DisclosureBadge />}
      <AttentionNotices call={call} />
      {task?.lastCallId === call.id && <TaskAnswers answers={task.answers} />}
      {isCallProcessing(call) && !call.summary ? (
        <Skeleton rowCount={3} />
      ) : (
        <CallActionItems call={call} />
      )}
      {call.summary && <Agreements summary={call.summary} />}
      {task && <TaskDetails task={task} currentCallId={call.id} />}
      <AboutCall call={call} />
    </ScrollContent>
  );
}

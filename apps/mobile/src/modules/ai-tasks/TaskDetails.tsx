import type { AiTask } from '@callega/core/documents';
import { MAX_ATTEMPTS_PER_TASK } from '@callega/core/scheduling';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Chevron, IconTile, ListRow, RowCard, Section, TextCard } from '../../components';
import { formatDayAndTime } from '../../formatting/dates';
import { getCallDurationText, getCallResultText } from '../calls/callDescriptions';
import { useSortedCalls } from '../calls/useSortedCalls';
import { useLocale } from '../organization/LocaleContext';

interface TaskDetailsProps {
  task: AiTask;
  /** The attempt that is on screen, which is therefore not a link. */
  currentCallId?: string;
}

export function TaskDetails({ task, currentCallId }: TaskDetailsProps): ReactElement {
  const locale = useLocale();
  const attempts = useSortedCalls().filter((call) => call.taskId === task.id);
  return (
    <>
      {attempts.length > 0 && (
        <Section title="Attempts" detail={`${task.attemptCount} of ${MAX_ATTEMPTS_PER_TASK}`}>
          <RowCard>
            {attempts.map((call) => (
              <ListRow
                key={call.id}
                title={formatDayAndTime(call.startedAt, locale)}
                subtitle={getCallDurationText(call) ?? getCallResultText(call)}
                leading={<IconTile icon="ai" tone="ai" />}
                trailing={call.id !== currentCallId && <Chevron />}
                onPress={
                  call.id === currentCallId ? undefined : () => router.navigate(`/call/${call.id}`)
                }
              />
            ))}
          </RowCard>
        </Section>
      )}
      {task.instructions !== '' && (
        <Section title="Instructions">
          <TextCard text={task.instructions} />
        </Section>
      )}
    </>
  );
}

import type { AiTask } from '@callega/core/documents';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Chevron, IconTile, ListRow, RowCard, Section, TextCard } from '../../components';
import { formatDayAndTime } from '../../formatting/dates';
import { joinDetails } from '../../formatting/text';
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
        <Section title="Attempts" detail={String(attempts.length)}>
          <RowCard>
            {attempts.map((call) => (
              <ListRow
                key={call.id}
                title={joinDetails(
                  formatDayAndTime(call.startedAt, locale),
                  getCallDurationText(call),
                )}
                subtitle={getCallResultText(call)}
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

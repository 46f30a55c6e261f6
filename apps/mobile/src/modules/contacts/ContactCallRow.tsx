import { getLocalDate } from '@callega/core/dates';
import type { Call } from '@callega/core/documents';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { Chevron, IconTile, ListRow, Pill } from '../../components';
import { formatDay, formatDayAndTime } from '../../formatting/dates';
import { joinDetails } from '../../formatting/text';
import { useDocument } from '../../sync';
import { DECISION_LABELS } from '../ai-tasks/taskDescriptions';
import { getCallDurationText, getCallIcon, getCallResultText } from '../calls/callDescriptions';
import { useLocale } from '../organization/LocaleContext';

export const ContactCallRow = memo(function ContactCallRow({ call }: { call: Call }): ReactElement {
  const locale = useLocale();
  const task = useDocument('aiTasks', call.taskId);
  const decision = task?.lastCallId === call.id ? task.decision : null;
  const localDate = getLocalDate(call.startedAt, locale.timeZone);
  const timeText =
    localDate === locale.today
      ? formatDayAndTime(call.startedAt, locale)
      : formatDay(localDate, locale.today);
  return (
    <ListRow
      title={joinDetails(timeText, getCallDurationText(call))}
      subtitle={getCallResultText(call)}
      maxLineCount={1}
      leading={<IconTile {...getCallIcon(call)} />}
      detail={decision !== null && <Pill text={DECISION_LABELS[decision]} />}
      trailing={decision === null && <Chevron />}
      onPress={() => router.navigate(`/call/${call.id}`)}
    />
  );
});

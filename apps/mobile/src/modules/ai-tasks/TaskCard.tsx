import { getFirstName } from '@callega/core/contacts';
import type { AiTask, Call } from '@callega/core/documents';
import { getAttemptCountToday } from '@callega/core/scheduling';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, layout, ListRow, Pill, Pulse, RowCard, Text, TextButton } from '../../components';
import { getStartOfLocalDate } from '../../formatting/dates';
import { formatTimer } from '../../formatting/durations';
import { formatCount, joinDetails } from '../../formatting/text';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useNow } from '../../hooks/useNow';
import { useDocument } from '../../sync';
import { MIN_TARGET_SIZE, spacing } from '../../theme';
import { ATTENTION_DESCRIPTIONS, getMainAttentionReason } from '../calls/attentionReasons';
import { getCallResultText } from '../calls/callDescriptions';
import { useCallParty } from '../calls/useCallParty';
import { ContactAvatar } from '../contacts/ContactAvatar';
import { useLocale } from '../organization/LocaleContext';
import { useOwnership } from '../organization/useOwnership';
import { CancelTaskButton } from './CancelTaskButton';
import { getOutcomeDescription, getWaitLine, type StatusLine } from './taskDescriptions';
import { isTaskReturned } from './taskSelectors';

const TIMER_INTERVAL_MS = 1000;
const SHORT_TYPE_LABELS: Record<AiTask['type'], string> = {
  availability: 'Availability',
  intake: 'Intake',
};

function StatusText({ icon, text }: StatusLine): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <>
      <Icon name={icon} color="textMuted" size={16} />
      <Text
        variant="caption"
        color="textMuted"
        numberOfLines={isLargeText ? 3 : 2}
        style={[styles.statusText, isLargeText && styles.wideStatusText]}
      >
        {text}
      </Text>
    </>
  );
}

function LiveStatusText({ call }: { call: Call | undefined }): ReactElement {
  const now = useNow(TIMER_INTERVAL_MS);
  if (call?.endedAt) return <StatusText icon="hourglass" text="Writing up the call…" />;
  if (!call?.answeredAt) return <StatusText icon="outgoingCall" text="Dialing…" />;
  return (
    <StatusText
      icon="ringingPhone"
      text={`In the call · ${formatTimer(now.getTime() - call.answeredAt.getTime())}`}
    />
  );
}

function getResultLine(task: AiTask, call: Call | undefined): StatusLine {
  const reason = call && getMainAttentionReason(call);
  if (reason) {
    return {
      icon: ATTENTION_DESCRIPTIONS[reason].icon,
      text: ATTENTION_DESCRIPTIONS[reason].title,
    };
  }
  const { label } = getOutcomeDescription(task);
  if (task.outcome !== 'reached') return { icon: 'missedCall', text: label };
  return { icon: 'check', text: call ? getCallResultText(call) : label };
}

function StatusPill({ status }: Pick<AiTask, 'status'>): ReactElement {
  if (status === 'ready') return <Pill text="Ready" tone="ai" />;
  if (status === 'failed') return <Pill text="Failed" tone="warning" />;
  if (status !== 'underway') return <Pill text="Returned" />;
  return (
    <Pulse>
      <Pill text="Underway" tone="ai" />
    </Pulse>
  );
}

export const TaskCard = memo(function TaskCard({ task }: { task: AiTask }): ReactElement {
  const locale = useLocale();
  const isCompact = useIsCompact();
  const { name, contact } = useCallParty({ contactId: task.contactId, remoteNumber: null });
  const { canEdit, colleagueName } = useOwnership(task.createdBy);
  const lastCall = useDocument('calls', task.lastCallId);
  const attemptCount = getAttemptCountToday(
    task,
    getStartOfLocalDate(locale.today, locale.timeZone),
    locale.timeZone,
  );
  const openTask = (): void => router.navigate(`/task/${task.id}`);

  return (
    <RowCard>
      <ListRow
        title={name}
        subtitle={joinDetails(
          SHORT_TYPE_LABELS[task.type],
          attemptCount === 0
            ? 'No attempts today'
            : `${formatCount(attemptCount, 'attempt')} today`,
          colleagueName && `For ${getFirstName(colleagueName)}`,
        )}
        leading={!isCompact && <ContactAvatar contact={contact} />}
        detail={<StatusPill status={task.status} />}
        onPress={openTask}
      />
      <View style={[layout.wrappingRow, styles.footer]}>
        {task.status === 'ready' && <StatusText {...getWaitLine(task, locale)} />}
        {task.status === 'ready' && canEdit && (
          <CancelTaskButton key={task.id} taskId={task.id} contactName={name} />
        )}
        {task.status === 'underway' && <LiveStatusText call={lastCall} />}
        {isTaskReturned(task) && <StatusText {...getResultLine(task, lastCall)} />}
        {isTaskReturned(task) && (
          <TextButton
            label="Review"
            accessibilityLabel={`Review the result for ${name}`}
            onPress={openTask}
          />
        )}
      </View>
    </RowCard>
  );
});

const styles = StyleSheet.create({
  footer: {
    minHeight: MIN_TARGET_SIZE,
    alignContent: 'center',
    rowGap: 0,
    paddingHorizontal: spacing.lg,
  },
  statusText: { flex: 1, marginVertical: spacing.sm },
  // Wraps the button onto a line of its own.
  wideStatusText: { minWidth: '80%' },
});

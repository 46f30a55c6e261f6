import { type AiTask, type Call, TASK_TYPE_LABELS } from '@callega/core/documents';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { BottomPanel, layout, Screen, ScreenHeader, SegmentedControl } from '../../components';
import { formatDayAndTime, formatRecentTime } from '../../formatting/dates';
import { joinDetails } from '../../formatting/text';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useDocument, useTranscript } from '../../sync';
import { GUTTER, spacing } from '../../theme';
import { DecisionPanel } from '../ai-tasks/DecisionPanel';
import { getOutcomeDescription } from '../ai-tasks/taskDescriptions';
import { isTaskFinished, isTaskResult } from '../ai-tasks/taskSelectors';
import { getCallDurationText, getCorrectedSummary } from '../calls/callDescriptions';
import { useCallParty } from '../calls/useCallParty';
import { type Locale, useLocale } from '../organization/LocaleContext';
import { PendingSyncIcon } from '../organization/PendingSyncIcon';
import { PlayerBar } from './player/PlayerBar';
import { PlayerProvider } from './player/PlayerContext';
import { ShareSummaryButton } from './ShareSummaryButton';
import { SummaryTab } from './summary/SummaryTab';
import { TabPanel } from './TabPanel';
import { TranscriptTab } from './transcript/TranscriptTab';

const TAB_OPTIONS = [
  { value: 'summary', label: 'Summary' },
  { value: 'transcript', label: 'Transcript' },
] as const;
type Tab = (typeof TAB_OPTIONS)[number]['value'];

function getSubtitle(
  call: Call,
  task: AiTask | undefined,
  locale: Locale,
  isCompact: boolean,
): string {
  if (!task) {
    const direction = call.direction === 'in' ? 'Incoming' : 'Outgoing';
    return joinDetails(
      direction,
      formatDayAndTime(call.startedAt, locale),
      !isCompact && getCallDurationText(call),
    );
  }
  return joinDetails(
    TASK_TYPE_LABELS[task.type],
    // Any other outcome is the heading of the Summary tab.
    isTaskResult(task, call) && task.outcome === 'reached' && getOutcomeDescription(task).label,
    formatRecentTime(call.startedAt, locale),
  );
}

/** Serves as Call detail and, for a call by the digital colleague, as Task result. */
export function CallDetail({ call }: { call: Call }): ReactElement {
  const locale = useLocale();
  const isCompact = useIsCompact();
  const { name } = useCallParty(call);
  const task = useDocument('aiTasks', call.taskId);
  // Loaded with the screen, so that the transcript is cached for offline reading.
  const transcript = useTranscript(call);
  const [selectedTab, setSelectedTab] = useState<Tab>('summary');

  const summary = getCorrectedSummary(call);
  const hasTranscriptTab = call.status === 'completed' && call.recordingDeletedAt === null;
  const hasPlayer = hasTranscriptTab && call.recordingUrl !== null;
  const finishedTask = task && isTaskFinished(task) ? task : null;
  const visibleTab = hasTranscriptTab ? selectedTab : 'summary';

  function selectTab(tab: Tab): void {
    // The search field of a hidden tab would keep its focus.
    Keyboard.dismiss();
    setSelectedTab(tab);
  }

  return (
    <Screen>
      <ScreenHeader title={name} subtitle={getSubtitle(call, task, locale, isCompact)}>
        <PendingSyncIcon collectionName="calls" documentId={call.id} />
        {summary && <ShareSummaryButton call={call} summary={summary} />}
      </ScreenHeader>
      {hasTranscriptTab && (
        <View style={styles.tabs}>
          <SegmentedControl
            label="Call content"
            options={TAB_OPTIONS}
            value={selectedTab}
            onChange={selectTab}
          />
        </View>
      )}
      <PlayerProvider call={call}>
        <View style={layout.fill}>
          <TabPanel isSelected={visibleTab === 'summary'}>
            <SummaryTab call={call} task={task} />
          </TabPanel>
          {hasTranscriptTab && (
            <TabPanel isSelected={visibleTab === 'transcript'}>
              <TranscriptTab call={call} transcript={transcript} />
            </TabPanel>
          )}
        </View>
        {(hasPlayer || finishedTask) && (
          <BottomPanel>
            {hasPlayer && <PlayerBar callDurationSec={call.durationSec} />}
            {finishedTask && <DecisionPanel task={finishedTask} />}
          </BottomPanel>
        )}
      </PlayerProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: GUTTER, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});

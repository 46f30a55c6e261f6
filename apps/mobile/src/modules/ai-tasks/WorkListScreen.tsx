import type { AiTask } from '@callega/core/documents';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  IconButton,
  layout,
  Screen,
  SegmentedControl,
  TabHeader,
} from '../../components';
import { useDocument } from '../../sync';
import { GUTTER, radii, spacing } from '../../theme';
import { SyncGate } from '../organization/SyncGate';
import { useSubscriptionGuard } from '../organization/useSubscriptionGuard';
import { CallingWindowHero } from './CallingWindowHero';
import { TaskCard } from './TaskCard';
import {
  getTaskSegment,
  WORK_LIST_SEGMENTS,
  type WorkList,
  type WorkListSegment,
} from './taskSelectors';
import { useWorkList } from './useWorkList';

const SEGMENT_TEXTS: Record<
  WorkListSegment,
  { label: string; emptyTitle: string; emptyMessage: string }
> = {
  ready: {
    label: 'Ready',
    emptyTitle: 'No tasks waiting',
    emptyMessage:
      'Hand over an availability check or an intake, and your digital colleague makes the call.',
  },
  underway: {
    label: 'Underway',
    emptyTitle: 'Not in a call',
    emptyMessage: 'You can follow a call here while your digital colleague makes it.',
  },
  returned: {
    label: 'Returned',
    emptyTitle: 'Nothing to review',
    emptyMessage: 'Finished tasks come back here, and you decide on the next step.',
  },
};

function renderTask({ item }: { item: AiTask }): ReactElement {
  return (
    <View style={styles.cell}>
      <TaskCard task={item} />
    </View>
  );
}

function useSelectedSegment(workList: WorkList, selection: string | undefined): WorkListSegment {
  const selectedTask = useDocument('aiTasks', selection ?? null);
  if (selectedTask) return getTaskSegment(selectedTask);
  const isSelected = (segment: WorkListSegment): boolean =>
    selection === undefined ? workList[segment].length > 0 : segment === selection;
  return WORK_LIST_SEGMENTS.find(isSelected) ?? 'ready';
}

interface WorkListScreenProps {
  /**
   * A segment name, or the id of a task whose segment is shown while the task progresses.
   * Undefined selects the first segment that has tasks.
   */
  selection?: string;
}

export function WorkListScreen({ selection }: WorkListScreenProps): ReactElement {
  const workList = useWorkList();
  const createTask = useSubscriptionGuard(() => router.navigate('/task/new'));

  const selectedSegment = useSelectedSegment(workList, selection);
  const { emptyTitle, emptyMessage } = SEGMENT_TEXTS[selectedSegment];
  const segmentOptions = WORK_LIST_SEGMENTS.map((value) => ({
    value,
    label: `${SEGMENT_TEXTS[value].label} ${workList[value].length}`,
  }));

  return (
    <Screen>
      <TabHeader title="Work list">
        <IconButton label="New AI task" icon="add" tone="primary" onPress={createTask} />
      </TabHeader>
      <SyncGate subject="The work list">
        <FlashList
          data={workList[selectedSegment]}
          keyExtractor={(task) => task.id}
          renderItem={renderTask}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.listContent}
          ListHeaderComponent={
            <View style={[layout.column, styles.cell]}>
              <CallingWindowHero />
              <SegmentedControl
                label="Task status"
                options={segmentOptions}
                value={selectedSegment}
                onChange={(segment) => router.setParams({ selection: segment })}
              />
            </View>
          }
          ListEmptyComponent={
            <EmptyState
              illustration="colleague"
              title={emptyTitle}
              message={emptyMessage}
              action={{ label: 'Hand over a call', icon: 'ai', onPress: createTask }}
            />
          }
        />
      </SyncGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: GUTTER, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  listContent: { paddingBottom: radii.sheet + spacing.md },
});

import type { AiTask, TaskDecision } from '@callega/core/documents';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, layout, Pill, Text } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsCompact } from '../../hooks/useIsCompact';
import { showSaveError } from '../../services/showErrors';
import { useEdits } from '../../sync';
import { spacing } from '../../theme';
import { PendingSyncIcon } from '../organization/PendingSyncIcon';
import { useOwnership } from '../organization/useOwnership';
import { DECISION_LABELS } from './taskDescriptions';

const DECISIONS: TaskDecision[] = ['proceed', 'decline', 'callback'];

/** The three decisions have equal weight, because the app never suggests one. */
export function DecisionPanel({ task }: { task: AiTask }): ReactElement {
  const isCompact = useIsCompact();
  const { decideTask } = useEdits();
  const { canEdit, colleagueName } = useOwnership(task.createdBy);
  const saveDecision = useAsyncAction(
    (decision: TaskDecision) => decideTask(task.id, decision),
    showSaveError,
  );
  const canDecide = canEdit && task.decision === null;

  return (
    <>
      <View style={[layout.row, styles.heading]}>
        <Text variant="caption" color="textMuted" style={layout.fill}>
          {colleagueName === null ? 'Your decision' : `${colleagueName}’s decision`}
        </Text>
        <PendingSyncIcon collectionName="aiTasks" documentId={task.id} />
        {task.decision !== null && <Pill text={DECISION_LABELS[task.decision]} />}
        {task.decision === null && !canEdit && <Pill text="Not decided yet" tone="neutral" />}
      </View>
      {canDecide && (
        <View style={layout.wrappingRow}>
          {DECISIONS.map((decision) => (
            <Button
              key={decision}
              label={DECISION_LABELS[decision]}
              tone="accent"
              isSmall={isCompact}
              style={styles.button}
              onPress={() => saveDecision.run(decision)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs },
  button: { flexGrow: 1, paddingHorizontal: spacing.xs },
});

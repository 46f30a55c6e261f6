import type { ActionItem } from '@callega/core/documents';
import type { ReactElement, ReactNode } from 'react';

import { Checkbox, ListRow, Text } from '../../components';
import { formatDueDate } from '../../formatting/dates';
import { showSaveError } from '../../services/showErrors';
import { useEdits } from '../../sync';
import { useLocale } from '../organization/LocaleContext';
import { PendingSyncIcon } from '../organization/PendingSyncIcon';
import { useOwnership } from '../organization/useOwnership';
import { isActionItemOverdue } from './actionItemSelectors';
import { showUndoToast } from './showUndoToast';

interface ActionItemRowProps {
  item: ActionItem;
  /** Precedes the due date in the subtitle. */
  personText: string;
  maxLineCount?: number;
  trailing?: ReactNode;
  trailingControl?: ReactNode;
  onPress?(): void;
}

export function ActionItemRow({
  item,
  personText,
  trailing,
  ...rowProps
}: ActionItemRowProps): ReactElement {
  const { today } = useLocale();
  const { updateActionItem } = useEdits();
  const { canEdit } = useOwnership(item.ownerId);

  function offerUndo(done: boolean): void {
    const message = done ? 'Marked as done' : 'Marked as open';
    showUndoToast(message, () => updateActionItem(item.id, { done: !done }));
  }

  function saveDone(done: boolean): void {
    updateActionItem(item.id, { done }).then(() => offerUndo(done), showSaveError);
  }

  return (
    <ListRow
      title={item.text}
      isCompleted={item.done}
      subtitle={
        <>
          {personText}
          {item.dueDate !== null && ' · '}
          {item.dueDate !== null && (
            <Text
              variant="caption"
              color={isActionItemOverdue(item, today) ? 'warning' : 'textMuted'}
            >
              {formatDueDate(item.dueDate, today)}
            </Text>
          )}
        </>
      }
      leadingControl={
        <Checkbox
          label={item.text}
          isChecked={item.done}
          isDisabled={!canEdit}
          onChange={saveDone}
        />
      }
      trailing={
        <>
          <PendingSyncIcon collectionName="actionItems" documentId={item.id} />
          {trailing}
        </>
      }
      {...rowProps}
    />
  );
}

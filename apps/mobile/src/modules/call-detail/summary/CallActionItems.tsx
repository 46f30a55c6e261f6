import { type ActionItem, type Call, isActionItemOpen } from '@callega/core/documents';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, IconTile, ListRow, RowCard, Section } from '../../../components';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useDocuments, useMember } from '../../../sync';
import { spacing } from '../../../theme';
import { ActionItemRow } from '../../action-items/ActionItemRow';
import { selectCallActionItems } from '../../action-items/actionItemSelectors';
import { ActionItemSheet } from '../../action-items/ActionItemSheet';
import { useAssigneeNames } from '../../action-items/useAssigneeNames';
import { useOwnership } from '../../organization/useOwnership';
import { SeekPill } from '../player/SeekPill';

interface CallActionItemRowProps {
  item: ActionItem;
  assigneeName: string;
  /** Undefined when the user cannot edit the item. */
  onEdit?(item: ActionItem): void;
}

const CallActionItemRow = memo(function CallActionItemRow({
  item,
  assigneeName,
  onEdit,
}: CallActionItemRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <ActionItemRow
      item={item}
      personText={assigneeName}
      maxLineCount={0}
      onPress={onEdit && (() => onEdit(item))}
      trailingControl={
        <View
          style={
            isLargeText
              ? styles.stackedControls
              : [styles.controls, onEdit && styles.editableControls]
          }
        >
          <SeekPill subject={item.text} startMs={item.evidence?.startMs} />
          {onEdit && (
            <IconButton
              label={`Edit or delete: ${item.text}`}
              icon="more"
              weight="bold"
              onPress={() => onEdit(item)}
            />
          )}
        </View>
      }
    />
  );
});

export function CallActionItems({ call }: { call: Call }): ReactElement {
  const { user } = useMember();
  const { canEdit } = useOwnership(call.userId);
  const assigneeNames = useAssigneeNames(call);
  const [editedItem, setEditedItem] = useState<ActionItem | 'new' | null>(null);
  const items = selectCallActionItems(useDocuments('actionItems'), call.id);

  const addAction = {
    label: 'Add',
    accessibilityLabel: 'Add action item',
    icon: 'add',
    onPress: () => setEditedItem('new'),
  } as const;
  return (
    <Section
      title="Action items"
      detail={items.length > 0 ? `${items.filter(isActionItemOpen).length} open` : undefined}
      action={canEdit ? addAction : undefined}
    >
      <RowCard>
        {items.length === 0 && (
          <ListRow
            title="No action items"
            subtitle={canEdit ? 'Add one if this call needs a follow-up.' : undefined}
            leading={<IconTile icon="workList" tone="neutral" />}
          />
        )}
        {items.map((item) => (
          <CallActionItemRow
            key={item.id}
            item={item}
            assigneeName={assigneeNames[item.assignee]}
            onEdit={canEdit && item.ownerId === user.id ? setEditedItem : undefined}
          />
        ))}
      </RowCard>
      {editedItem !== null && (
        <ActionItemSheet
          call={call}
          item={editedItem === 'new' ? null : editedItem}
          onClose={() => setEditedItem(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  stackedControls: { alignItems: 'center', gap: spacing.md, marginRight: -spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center' },
  editableControls: { marginRight: -spacing.lg },
});

import type { ActionItem } from '@callega/core/documents';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { Chevron } from '../../components';
import { useDocument, useEdits } from '../../sync';
import { useCallParty } from '../calls/useCallParty';
import { ActionItemRow } from './ActionItemRow';
import { showUndoToast } from './showUndoToast';

/** An item in a list across calls. Ticking it removes it from that list, so it offers an undo. */
export const OpenActionItemRow = memo(function OpenActionItemRow({
  item,
}: {
  item: ActionItem;
}): ReactElement {
  const { updateActionItem } = useEdits();
  const remoteNumber = useDocument('calls', item.callId)?.remoteNumber ?? null;
  const { name } = useCallParty({ contactId: item.contactId, remoteNumber });

  function offerUndo(): void {
    showUndoToast('Marked as done', () => updateActionItem(item.id, { done: false }));
  }

  return (
    <ActionItemRow
      item={item}
      personText={item.assignee === 'remote' ? `Waiting for ${name}` : name}
      maxLineCount={3}
      trailing={<Chevron />}
      onPress={() => router.navigate(`/call/${item.callId}`)}
      onCompleted={offerUndo}
    />
  );
});

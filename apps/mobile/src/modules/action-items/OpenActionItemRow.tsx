import type { ActionItem } from '@callega/core/documents';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { Chevron } from '../../components';
import { useDocument } from '../../sync';
import { useCallParty } from '../calls/useCallParty';
import { ActionItemRow } from './ActionItemRow';

/** An item in a list across calls. */
export const OpenActionItemRow = memo(function OpenActionItemRow({
  item,
}: {
  item: ActionItem;
}): ReactElement {
  const remoteNumber = useDocument('calls', item.callId)?.remoteNumber ?? null;
  const { name } = useCallParty({ contactId: item.contactId, remoteNumber });

  return (
    <ActionItemRow
      item={item}
      personText={item.assignee === 'remote' ? `Waiting for ${name}` : name}
      maxLineCount={3}
      trailing={<Chevron />}
      onPress={() => router.navigate(`/call/${item.callId}`)}
    />
  );
});

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components';
import { useIsPending } from '../../sync';

interface PendingSyncIconProps {
  collectionName: 'contacts' | 'calls' | 'actionItems' | 'aiTasks';
  documentId: string;
}

export function PendingSyncIcon({
  collectionName,
  documentId,
}: PendingSyncIconProps): ReactElement | null {
  const isPending = useIsPending(collectionName, documentId);
  if (!isPending) return null;
  return (
    <View accessible role="img" aria-label="Waiting to sync">
      <Icon name="sync" color="textMuted" size={16} />
    </View>
  );
}

import type { ActionItem } from '@callega/core/documents';
import { useMemo } from 'react';

import { useDocuments, useMember } from '../../sync';
import { selectOpenActionItems } from './actionItemSelectors';

export function useOpenActionItems(): readonly ActionItem[] {
  const items = useDocuments('actionItems');
  const { user } = useMember();
  return useMemo(() => selectOpenActionItems(items, user.id), [items, user.id]);
}

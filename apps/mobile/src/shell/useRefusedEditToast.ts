import type { CollectionName } from '@callega/core/documents';
import { useEffect } from 'react';

import { showToast } from '../components';
import { useSyncControls } from '../sync';

const SUBJECTS: Partial<Record<CollectionName, string>> = {
  contacts: 'a contact',
  calls: 'a call',
  actionItems: 'an action item',
  aiTasks: 'a task',
};

export function useRefusedEditToast(): void {
  const { onEditRefused } = useSyncControls();
  useEffect(
    () =>
      onEditRefused(({ collectionName }) => {
        const subject = SUBJECTS[collectionName] ?? 'your account';
        showToast(`Your change to ${subject} was not allowed, so it was undone.`);
      }),
    [onEditRefused],
  );
}

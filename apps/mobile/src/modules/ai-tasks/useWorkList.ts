import { useMemo } from 'react';

import { useDocuments, useMember } from '../../sync';
import { selectWorkList, type WorkList } from './taskSelectors';

export function useWorkList(): WorkList {
  const tasks = useDocuments('aiTasks');
  const { user } = useMember();
  return useMemo(() => selectWorkList(tasks, user.id), [tasks, user.id]);
}

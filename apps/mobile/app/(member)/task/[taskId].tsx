import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TaskResultScreen } from '../../../src/modules/ai-tasks/TaskResultScreen';

export default function TaskResultRoute(): ReactElement {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  return <TaskResultScreen key={taskId} taskId={taskId} />;
}

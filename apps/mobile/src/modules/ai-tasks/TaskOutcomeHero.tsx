import type { AiTask } from '@callega/core/documents';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Hero, Text } from '../../components';
import { getOutcomeDescription } from './taskDescriptions';

const CANCELLED_DESCRIPTION = {
  label: 'Cancelled',
  message: 'Your digital colleague will not make this call.',
};

export function TaskOutcomeHero({ task }: { task: AiTask }): ReactElement {
  const { label, message } =
    task.status === 'cancelled' ? CANCELLED_DESCRIPTION : getOutcomeDescription(task);
  return (
    <Hero>
      <View accessible>
        <Text variant="caption" color="heroAccent">
          Outcome
        </Text>
        <Text variant="title" color="heroText">
          {label}
        </Text>
        <Text color="heroMuted">{message}</Text>
      </View>
    </Hero>
  );
}

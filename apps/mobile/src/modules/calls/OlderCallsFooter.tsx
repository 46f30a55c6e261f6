import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout, Skeleton, Text, TextButton } from '../../components';
import type { useOlderCalls } from '../../sync';

export function OlderCallsFooter({
  olderCalls,
}: {
  olderCalls: ReturnType<typeof useOlderCalls>;
}): ReactElement {
  return (
    <View style={layout.gutter}>
      {olderCalls.isLoading && <Skeleton rowCount={2} />}
      {olderCalls.hasFailed && (
        <>
          <Text variant="caption" color="textMuted" isCentered>
            Older calls could not be loaded.
          </Text>
          <TextButton label="Retry" onPress={olderCalls.loadMore} />
        </>
      )}
    </View>
  );
}

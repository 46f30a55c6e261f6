import type { ReactElement } from 'react';

import { useCloseScreen } from '../hooks/useCloseScreen';
import { EmptyState } from './EmptyState';
import { Screen, ScrollContent } from './Screen';
import { ScreenHeader } from './ScreenHeader';

export function NotFoundScreen({ title }: { title: string }): ReactElement {
  const closeScreen = useCloseScreen();
  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent isCentered>
        <EmptyState
          illustration="search"
          title={title}
          message="It may have been deleted, or the link is out of date."
          action={{ label: 'Go back', onPress: closeScreen }}
        />
      </ScrollContent>
    </Screen>
  );
}

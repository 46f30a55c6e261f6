import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './Text';

/** Shows and announces the reason for which a form was not saved. */
export function ErrorText({ message }: { message: string | null }): ReactElement | null {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (message === null) return null;
  return (
    <Text role="alert" variant="captionMedium" color="danger" isCentered>
      {message}
    </Text>
  );
}

import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './Text.tsx';

/** The reason that a control's value was rejected. Screen readers announce it when it appears. */
export function FieldError({ message }: { message: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text role="alert" variant="bodySmall" color="error">
      {message}
    </Text>
  );
}

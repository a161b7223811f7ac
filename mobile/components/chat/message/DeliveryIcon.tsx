import type { ReactNode } from 'react';

import { Icon } from '#mobile/components/ui/Icon.tsx';
import type { ColorToken } from '#mobile/constants/theme.ts';
import type { ThreadMessage } from '#mobile/lib/services/chat/pendingChanges.ts';
import type { StoredChat } from '#mobile/lib/services/chat/replica.ts';

const ICONS_BY_STATUS = {
  sending: 'time-outline',
  failed: 'alert-circle',
  sent: 'checkmark',
  seen: 'checkmark-done',
} as const;

export type DeliveryStatus = keyof typeof ICONS_BY_STATUS;

/** For the user's own messages. `seen` means that another member has read this far. */
export function getDeliveryStatus(message: ThreadMessage, chat: StoredChat): DeliveryStatus {
  if (message.unsent) {
    return message.unsent.errorCode === null ? 'sending' : 'failed';
  }
  return message.sequenceNumber <= chat.viewedSequenceNumber ? 'seen' : 'sent';
}

interface DeliveryIconProps {
  status: DeliveryStatus;
  color: ColorToken;
}

export function DeliveryIcon({ status, color }: DeliveryIconProps): ReactNode {
  return <Icon name={ICONS_BY_STATUS[status]} size="xs" color={color} />;
}

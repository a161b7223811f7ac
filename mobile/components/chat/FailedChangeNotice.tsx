import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { FailedWriteNotice } from '#mobile/components/outbox/FailedWriteNotice.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useOutboxEntries } from '#mobile/lib/hooks/useOutboxEntries.ts';
import { hasFailed } from '#mobile/lib/services/outbox/entryStatus.ts';

/** Reports a queued change that the server rejected. A failed message has its own bubble. */
export function FailedChangeNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation('chat');
  const { chat } = useAccount();
  const entry = [
    ...useOutboxEntries(chat.chatChangeQueue),
    ...useOutboxEntries(chat.messageChangeQueue),
    ...useOutboxEntries(chat.blockQueue),
  ].find(hasFailed);
  if (!entry) {
    return null;
  }
  const changeType = 'type' in entry.payload ? entry.payload.type : 'block';
  return (
    <FailedWriteNotice entry={entry} title={t(`failedChange.titles.${changeType}`)} style={style} />
  );
}

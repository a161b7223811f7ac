import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '#mobile/components/ui/Notice.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useOutboxEntries } from '#mobile/lib/hooks/useOutboxEntries.ts';
import { translateErrorCode } from '#mobile/lib/i18n/errorMessages.ts';

/** Reports a queued change that the server rejected. A failed message has its own bubble. */
export function FailedChangeNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation('chat');
  const { chat, outbox } = useAccount();
  const showError = useErrorToast();
  const entry = [
    ...useOutboxEntries(chat.chatChangeQueue),
    ...useOutboxEntries(chat.messageChangeQueue),
    ...useOutboxEntries(chat.blockQueue),
  ].find(({ errorCode }) => errorCode !== null);
  if (!entry?.errorCode) {
    return null;
  }
  return (
    <Notice
      tone="error"
      title={t(`failedChange.titles.${'type' in entry.payload ? entry.payload.type : 'block'}`)}
      message={translateErrorCode(entry.errorCode)}
      action={{
        label: t('failedChange.dismiss'),
        onPress: () => void outbox.discardEntry(entry.id).catch(showError),
      }}
      style={style}
    />
  );
}

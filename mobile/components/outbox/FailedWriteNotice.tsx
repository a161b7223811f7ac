import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '#mobile/components/ui/Notice.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { translateErrorCode } from '#mobile/lib/i18n/errorMessages.ts';
import type { OutboxEntry } from '#mobile/lib/services/outbox/operation.ts';

interface FailedWriteNoticeProps {
  entry: OutboxEntry;
  title: string;
  canRetry?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Shows the error of a failed outbox entry. Renders nothing while `entry` is pending. */
export function FailedWriteNotice({
  entry: { id, errorCode },
  title,
  canRetry = false,
  style,
}: FailedWriteNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const showError = useErrorToast();
  if (errorCode === null) {
    return null;
  }
  const retryAction = {
    label: t('actions.retry'),
    onPress: () => void outbox.retryEntry(id).catch(showError),
  };
  const discardAction = {
    label: t(canRetry ? 'actions.discard' : 'actions.dismiss'),
    onPress: () => void outbox.discardEntry(id).catch(showError),
  };
  return (
    <Notice
      tone="error"
      title={title}
      message={translateErrorCode(errorCode)}
      action={canRetry ? retryAction : discardAction}
      secondaryAction={canRetry ? discardAction : undefined}
      style={style}
    />
  );
}

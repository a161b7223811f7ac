import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '#mobile/components/ui/Text.tsx';

import type { MessageContentProps } from './MessageText.tsx';

/** What a message of each kind shows above its text. */
export function MessageAttachment({ message, isOwn }: MessageContentProps): ReactNode {
  const { t } = useTranslation('chat');
  if (message.kind === 'text' || message.deleted) {
    return null;
  }
  return <Text color={isOwn ? 'onPrimary' : 'onSurface'}>{t(`message.${message.kind}`)}</Text>;
}

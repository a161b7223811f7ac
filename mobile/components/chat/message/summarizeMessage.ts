import type { TFunction } from 'i18next';

import type { Quote } from '@bunchline/core/contract/messages.ts';

/** One line that stands for a message in a quote or in the chat list. */
export function summarizeMessage({ kind, body, deleted }: Quote, t: TFunction<'chat'>): string {
  if (deleted) {
    return t('message.deleted');
  }
  return kind === 'text' || body !== '' ? body.replace(/\s+/g, ' ') : t(`message.${kind}`);
}

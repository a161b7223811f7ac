import type { TFunction } from 'i18next';

import type { Quote } from '@bunchline/core/contract/messages.ts';

/** One line that stands for a message in a quote or in the chat list. */
export function summarizeMessage(
  { kind, body, deleted }: Pick<Quote, 'kind' | 'body' | 'deleted'>,
  t: TFunction<'chat'>,
): string {
  if (deleted) {
    return t('message.deleted');
  }
  const text = body.replace(/\s+/g, ' ');
  return kind === 'text'
    ? text
    : t(`message.summaries.${kind}`, { text: text || t(`message.${kind}`) });
}

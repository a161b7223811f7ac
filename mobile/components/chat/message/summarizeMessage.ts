import type { TFunction } from 'i18next';

import type { Message, Quote } from '@bunchline/core/contract/messages.ts';

type SummarizedMessage = Pick<Quote, 'kind' | 'body' | 'deleted'> & Partial<Pick<Message, 'card'>>;

/** One line that stands for a message in a quote or in the chat list. */
export function summarizeMessage(
  { kind, body, card, deleted }: SummarizedMessage,
  t: TFunction<'chat'>,
): string {
  if (deleted) {
    return t('message.deleted');
  }
  const text = (body || (card?.title ?? '')).replace(/\s+/g, ' ');
  if (card?.kind === 'event' && card.status === 'deleted') {
    return t('message.summaries.deletedEvent', { text });
  }
  return kind === 'text'
    ? text
    : t(`message.summaries.${kind}`, { text: text || t(`message.${kind}`) });
}

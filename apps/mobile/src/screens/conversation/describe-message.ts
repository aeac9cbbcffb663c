import type { Message, Quote } from '@waxwing/client';

import { describeContent, formatTimeOfDay, i18n } from '../../i18n';
import type { MessageContextValue } from './useMessageContext';

export function describeQuote(quote: Quote, { authors }: MessageContextValue): string {
  if (quote.isDeleted) return i18n.t('conversation:message.deleted');
  return i18n.t('conversation:message.quoteLabel', {
    author: authors[quote.direction],
    text: describeContent(quote.type, quote.preview),
  });
}

export function describeFailure(
  { failureReason }: Message,
  { contactHost, ownHost }: MessageContextValue,
): string | null {
  return failureReason && i18n.t(`conversation:failure.${failureReason}`, { contactHost, ownHost });
}

/** Everything that a bubble shows, for screen readers. */
export function describeMessage(message: Message, context: MessageContextValue): string {
  const parts = [
    i18n.t('conversation:message.label', {
      author: context.authors[message.direction],
      text: describeContent(message.type, message.body),
    }),
    message.quote && describeQuote(message.quote, context),
    formatTimeOfDay(message.time),
    message.isPinned && i18n.t('conversation:message.pinned'),
    message.state && i18n.t(`conversation:state.${message.state}`),
  ];
  return parts.filter(Boolean).join(', ');
}

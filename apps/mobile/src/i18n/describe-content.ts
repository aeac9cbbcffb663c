import type { MessageType } from '@waxwing/client';

import { i18n } from './instance';

/** The text of a message, or a notice if it cannot be shown. */
export function describeContent(type: MessageType, text: string, count = 1): string {
  return type === 'text' ? text : i18n.t(`conversation:notice.${type}`, { count });
}

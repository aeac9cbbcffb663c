import type { Contact } from '@waxwing/client';

import { i18n, isolateText } from '../../../i18n';

/** Whether `contact.name` is only what a sender who has not been accepted calls themself. */
export function hasClaimedName({ status, nickname, receivedName }: Contact): boolean {
  return status !== 'accepted' && nickname === null && receivedName !== null;
}

/** The name for use in a sentence. A claimed name is quoted, because a contact may have it too. */
export function formatContactName(contact: Contact): string {
  const name = isolateText(contact.name);
  return hasClaimedName(contact) ? i18n.t('requests:claimedName', { name }) : name;
}

import type { NewAccount } from '@waxwing/client';

import type { Services } from '../services';

/**
 * Registers an account and switches to it. With `contactAddress`, it then opens that chat. This
 * outlives the screen that calls it, because switching accounts remounts the navigator.
 * `onRegistered` runs before the switch, so that the form can mark its text as saved.
 */
export async function createAccount(
  { accounts, routes }: Services,
  account: NewAccount,
  contactAddress: string | null,
  onRegistered: () => void,
): Promise<void> {
  const client = await accounts.manager.createAccount(account);
  onRegistered();
  routes.switchAccount(client.id);
  if (contactAddress === null) return;
  try {
    const contactId = await client.peers.openChat(contactAddress);
    routes.openRoute({ name: 'Conversation', params: { contactId } }, client.id);
  } catch {
    // The account exists, so the user retries the lookup there and sees its error.
    routes.openRoute({ name: 'NewChat', params: { input: contactAddress } }, client.id);
  }
}

import type { Client } from '@waxwing/client';
import { createContext, use } from 'react';

export const ClientContext = createContext<Client | null>(null);

/** The active account's client. Switching accounts remounts every screen that uses it. */
export function useClient(): Client {
  const client = use(ClientContext);
  if (client === null) throw new Error('useClient needs an active account that is ready');
  return client;
}

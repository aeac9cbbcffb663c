import { useQueries } from '@tanstack/react-query';
import type { AccountCounts, AccountProfile, LocalAccount } from '@waxwing/client';
import { useStore } from 'zustand';

import { buildCountsQuery, buildProfileQuery } from './account-queries';
import { getActiveAccount, listClients } from './accounts-store';
import { useServices } from './useServices';

export interface AccountSummary {
  readonly account: LocalAccount;
  readonly isActive: boolean;
  /** Null if the account's key could not be read. */
  readonly address: string | null;
  /** Undefined until read, and for an account that is not open. So is `counts`. */
  readonly profile?: AccountProfile;
  readonly counts?: AccountCounts;
}

/** Every account on this phone, open or not, in order of creation. */
export function useAccountSummaries(): AccountSummary[] {
  const state = useStore(useServices().accounts.state);
  const clients = listClients(state);
  const profiles = useQueries({ queries: clients.map(buildProfileQuery) });
  const counts = useQueries({ queries: clients.map(buildCountsQuery) });

  return state.accounts.map((account) => {
    const isActive = account === getActiveAccount(state);
    if (account.status !== 'ready') return { account, isActive, address: account.address };
    const index = clients.indexOf(account.client);
    return {
      account,
      isActive,
      address: account.client.address,
      profile: profiles[index]?.data,
      counts: counts[index]?.data,
    };
  });
}

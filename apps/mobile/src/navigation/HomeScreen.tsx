import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { UnavailableAccountScreen } from '../screens/accounts/UnavailableAccountScreen';
import { ChatsScreen } from '../screens/chats/ChatsScreen';
import { getActiveAccount } from '../store/accounts-store';
import { useServices } from '../store/useServices';

/** The first screen of an account: its chats, or the reason why they cannot be shown. */
export function HomeScreen(): ReactElement {
  const account = useStore(useServices().accounts.state, getActiveAccount);
  return account?.status === 'ready' ? (
    <ChatsScreen />
  ) : (
    <UnavailableAccountScreen account={account} />
  );
}

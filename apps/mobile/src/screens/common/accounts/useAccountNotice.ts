import { useStore } from 'zustand';

import { useAccountProfile, useConnectionState } from '../../../store/account-queries';
import { useClient } from '../../../store/useClient';
import { useServices } from '../../../store/useServices';

export type AccountNotice = 'suspended' | 'unknown' | 'offline' | 'unreachable';

/** Why the active account cannot send or receive now, or null if it can. */
export function useAccountNotice(): AccountNotice | null {
  const client = useClient();
  const status = useAccountProfile(client).data?.status ?? 'active';
  const connectionState = useConnectionState(client);
  const hasNetwork = useStore(useServices().network, (state) => state.hasNetwork);
  if (status !== 'active') return status;
  if (connectionState !== 'unreachable') return null;
  // The system's network state can be wrong, so it only names the cause of a real failure.
  return hasNetwork ? 'unreachable' : 'offline';
}

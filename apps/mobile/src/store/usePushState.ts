import { useStore } from 'zustand';

import type { PushState } from '../notifications/push-registration';
import { useClient } from './useClient';
import { useServices } from './useServices';

/** The active account's push method, and how its registration went. */
export function usePushState(): PushState {
  return useStore(useServices().push.getStateStore(useClient()));
}

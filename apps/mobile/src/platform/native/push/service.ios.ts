import BackgroundFetch from 'react-native-background-fetch';
import type { PushService } from '../../interfaces';
import { createWakeDispatcher } from './wake-dispatcher';

/** The library's minimum. iOS chooses the actual interval, which is often much longer. */
const MINIMUM_REFRESH_INTERVAL_MINUTES = 15;

/** Background refresh. Push on iOS would need a relay that holds the publisher's APNs key. */
export function createPushService(): PushService {
  const { onWake, dispatchWake } = createWakeDispatcher();

  BackgroundFetch.configure(
    { minimumFetchInterval: MINIMUM_REFRESH_INTERVAL_MINUTES },
    async (taskId) => {
      await dispatchWake({ reason: 'background-refresh', instance: null });
      BackgroundFetch.finish(taskId);
    },
    (expiredTaskId) => BackgroundFetch.finish(expiredTaskId),
  ).catch(() => {
    // `configure` rejects only if Background App Refresh is turned off, which is the user's choice.
  });

  return {
    register: () => Promise.reject(new Error('iOS has no push distributor to register with')),
    unregister: () => Promise.resolve(),
    onWake,
    status: () => Promise.resolve({ distributors: [], usesBackgroundRefresh: true }),
  };
}

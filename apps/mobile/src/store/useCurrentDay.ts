import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './useServices';

/** The start of today in milliseconds, for the `now` of a date format. It changes at midnight. */
export function useCurrentDay(): number {
  const { clock, lifecycle } = useServices().platform;
  const subscribe = useCallback(
    (onChange: () => void) => {
      let cancelTimer: (() => void) | undefined;
      function restartTimer(): void {
        cancelTimer?.();
        const now = clock.getTime();
        cancelTimer = clock.setTimer(restartTimer, startOfDay(addDays(now, 1)).getTime() - now);
        onChange();
      }
      restartTimer();
      // The system suspends timers in the background.
      const unsubscribe = lifecycle.onChange(restartTimer);
      return () => {
        unsubscribe();
        cancelTimer?.();
      };
    },
    [clock, lifecycle],
  );
  return useSyncExternalStore(subscribe, () => startOfDay(clock.getTime()).getTime());
}

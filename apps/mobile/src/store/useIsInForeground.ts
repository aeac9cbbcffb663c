import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './useServices';

export function useIsInForeground(): boolean {
  const { lifecycle } = useServices().platform;
  const subscribe = useCallback(
    (onChange: () => void) => lifecycle.onChange(onChange),
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, () => lifecycle.isInForeground());
}

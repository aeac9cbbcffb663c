import { useEffect, useState } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from '../theme';

/** True while a press may still be the second half of the double tap that set `isShown`. */
export function useDoubleTapGuard(isShown: boolean): boolean {
  const [hasIntervalPassed, setHasIntervalPassed] = useState(false);
  useEffect(() => {
    if (!isShown) return;
    const timer = setTimeout(() => setHasIntervalPassed(true), DOUBLE_TAP_INTERVAL_MS);
    return () => {
      clearTimeout(timer);
      setHasIntervalPassed(false);
    };
  }, [isShown]);
  return isShown && !hasIntervalPassed;
}

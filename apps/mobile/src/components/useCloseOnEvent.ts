import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/**
 * Closes an open modal on an event of its screen, which a link or a notification can cause: `blur`
 * when a screen opens that the modal would cover, and `beforeRemove` when a `DiscardGuard` may ask.
 */
export function useCloseOnEvent(
  event: 'blur' | 'beforeRemove',
  isOpen: boolean,
  close: () => void,
): void {
  const navigation = useContext(NavigationContext);
  const handleEvent = useEffectEvent(close);
  useEffect(
    () => (isOpen ? navigation?.addListener(event, () => handleEvent()) : undefined),
    [event, isOpen, navigation],
  );
}

import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/** Closes an open modal when a link or a notification opens a screen that the modal would cover. */
export function useCloseOnBlur(isOpen: boolean, close: () => void): void {
  const navigation = useContext(NavigationContext);
  const handleBlur = useEffectEvent(close);
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', () => handleBlur()) : undefined),
    [isOpen, navigation],
  );
}

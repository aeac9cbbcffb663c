import { NavigationContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';
import { createStore, useStore } from 'zustand';

/** The id of the open sheet or dialog, followed by the ids of those that wait for it to close. */
const modalQueue = createStore<readonly string[]>(() => []);

function enqueueModal(id: string): void {
  modalQueue.setState((ids) => (ids.includes(id) ? ids : [...ids, id]), true);
}

function dequeueModal(id: string): void {
  modalQueue.setState((ids) => ids.filter((other) => other !== id), true);
}

/**
 * Returns whether a visible modal may be open. iOS presents one modal at a time, and none from a
 * covered screen, so a modal waits in the queue only while its screen has the focus.
 */
export function useModalQueue(isVisible: boolean): boolean {
  const id = useId();
  const navigation = useContext(NavigationContext);
  useLayoutEffect(() => {
    if (!isVisible) return;
    if (navigation?.isFocused() ?? true) enqueueModal(id);
    const removeFocusListener = navigation?.addListener('focus', () => enqueueModal(id));
    const removeBlurListener = navigation?.addListener('blur', () => {
      // The open modal stays first until it has closed.
      if (modalQueue.getState()[0] !== id) dequeueModal(id);
    });
    return () => {
      removeFocusListener?.();
      removeBlurListener?.();
      dequeueModal(id);
    };
  }, [id, isVisible, navigation]);
  return useStore(modalQueue, (ids) => isVisible && ids[0] === id);
}

export function useIsModalVisible(): boolean {
  return useStore(modalQueue, (ids) => ids.length > 0);
}

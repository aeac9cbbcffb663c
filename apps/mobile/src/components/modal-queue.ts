import { useId, useLayoutEffect } from 'react';
import { createStore, useStore } from 'zustand';

/** The ids of the visible sheets and dialogs, oldest first. */
const modalQueue = createStore<readonly string[]>(() => []);

/** Queues a modal while `isVisible`. Returns whether it is first: iOS presents one at a time. */
export function useModalQueue(isVisible: boolean): boolean {
  const id = useId();
  useLayoutEffect(() => {
    if (!isVisible) return;
    modalQueue.setState((ids) => [...ids, id], true);
    return () => modalQueue.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id, isVisible]);
  return useStore(modalQueue, (ids) => isVisible && ids[0] === id);
}

export function useIsModalVisible(): boolean {
  return useStore(modalQueue, (ids) => ids.length > 0);
}

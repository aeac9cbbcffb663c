import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useModalQueue } from './modal-queue';

export interface ModalProps {
  readonly isVisible: boolean;
  /** Called once the modal has left the screen, for any reason. Set `isVisible` to false in it. */
  readonly onClose: () => void;
}

/** Starts closing the modal. `action` runs after `onClose`, once the modal has left the screen. */
export type CloseModal = (action?: () => void) => void;

interface ModalDismissal {
  readonly isOpen: boolean;
  readonly closeModal: CloseModal;
  /** For the library's callback at the end of its closing animation. */
  readonly onHide?: () => void;
  /** For the `onDismiss` prop of React Native's `Modal`. */
  readonly onDismiss?: () => void;
}

/**
 * Defers a modal's action until the modal has closed. iOS refuses to present a second modal or a share
 * sheet before the first is dismissed, and only `onDismiss`, which Android lacks, reports that.
 */
export function useModalDismissal({ isVisible, onClose }: ModalProps): ModalDismissal {
  const isFirst = useModalQueue(isVisible);
  const [isClosing, setIsClosing] = useState(false);
  const closeRequest = useRef<{ action?: () => void } | null>(null);

  useEffect(() => {
    if (isFirst) Keyboard.dismiss();
  }, [isFirst]);

  const closeModal = useCallback<CloseModal>((action) => {
    // The first press wins over any press during the closing animation.
    closeRequest.current ??= { action };
    setIsClosing(true);
  }, []);

  // Stable, because the sheet's drag handler keeps the callback from its first render.
  const finishClosing = useLatestCallback(() => {
    const action = closeRequest.current?.action;
    closeRequest.current = null;
    setIsClosing(false);
    onClose();
    action?.();
  });

  return {
    isOpen: isFirst && !isClosing,
    closeModal,
    ...(Platform.OS === 'ios' ? { onDismiss: finishClosing } : { onHide: finishClosing }),
  };
}

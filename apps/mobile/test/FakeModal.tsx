import { useEffect, useRef } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

/** Like the preset's mock, but it also calls `onDismiss` after closing, as iOS does. */
export default function FakeModal({ visible = true, onDismiss, ...props }: ModalProps) {
  const wasVisible = useRef(visible);
  useEffect(() => {
    if (wasVisible.current && !visible && Platform.OS === 'ios') onDismiss?.();
    wasVisible.current = visible;
  }, [visible, onDismiss]);
  return visible ? <View {...props} testID="modal" /> : null;
}

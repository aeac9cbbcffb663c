import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useClient } from '../store/useClient';
import { useServices } from '../store/useServices';
import type { NotificationSubject } from './notification-ids';

/** While the calling screen is in view, clears the notification for `subject` and shows no other. */
export function useNotificationSuppression(subject: NotificationSubject): void {
  const { notifier } = useServices();
  const accountId = useClient().id;
  useFocusEffect(
    useCallback(() => notifier.focusTarget({ accountId, subject }), [accountId, notifier, subject]),
  );
}

import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { showErrorToast } from '../../components';
import { useServices } from '../../store/useServices';

interface NotificationPermission {
  /** Undefined until the system has answered. */
  readonly isGranted: boolean | undefined;
  /** Shows the system's prompt if it has never been answered, and otherwise the system's settings. */
  readonly changePermission: () => void;
}

export function useNotificationPermission(): NotificationPermission {
  const { lifecycle, links, notifications } = useServices().platform;
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
  });
  // The user may be returning from the system's settings.
  useEffect(() => lifecycle.onChange(() => void refetch()), [lifecycle, refetch]);

  const change = useMutation({
    mutationFn: async () => {
      if (permission === 'undetermined') await notifications.requestPermission();
      else await links.openSystemSettings();
      await refetch();
    },
    onError: showErrorToast,
  });

  return {
    isGranted: permission && permission === 'granted',
    changePermission: () => change.mutate(),
  };
}

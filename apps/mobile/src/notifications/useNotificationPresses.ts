import { useEffect } from 'react';

import type { Services } from '../services';
import { useServices } from '../store/useServices';
import { getSubjectRoute, parseNotificationId } from './notification-ids';

async function openNotification({ accounts, routes }: Services, id: string): Promise<void> {
  const target = parseNotificationId(id);
  if (target === null) return;
  // A press can launch the app, before the accounts are known.
  await accounts.loadAccounts();
  const state = accounts.state.getState();
  if (
    state.phase === 'failed' ||
    state.accounts.some((account) => account.id === target.accountId)
  ) {
    routes.openRoute(getSubjectRoute(target.subject), target.accountId);
  } else if (state.accounts.length > 0) {
    routes.openRoute({ name: 'Chats' });
  }
}

/** Opens the account and the chat of a pressed notification, or the chat list after their removal. */
export function useNotificationPresses(): void {
  const services = useServices();
  useEffect(
    () => services.platform.notifications.onPress((id) => void openNotification(services, id)),
    [services],
  );
}

import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Services } from '../services';
import { listClients } from '../store/accounts-store';
import { useIsInForeground } from '../store/useIsInForeground';
import { useServices } from '../store/useServices';

const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';

/** Android reports `denied` before the first prompt too, so the app stores that it has asked. */
async function promptOnce({ platform }: Services): Promise<void> {
  if ((await platform.settingsStorage.getItem(HAS_PROMPTED_KEY)) !== null) return;
  await platform.settingsStorage.setItem(HAS_PROMPTED_KEY, 'true');
  await platform.notifications.requestPermission();
}

/** Asks for the notification permission once, when there is an account that can get messages. */
export function useNotificationPrompt(): void {
  const services = useServices();
  const hasAccount = useStore(services.accounts.state, (state) => listClients(state).length > 0);
  const isInForeground = useIsInForeground();
  useEffect(() => {
    if (hasAccount && isInForeground) promptOnce(services).catch(services.platform.reportError);
  }, [hasAccount, isInForeground, services]);
}

import { ClientError, type Client } from '@waxwing/client';

import type { Platform, Wake } from '../platform/interfaces';
import { listClients, type AccountsStore } from '../store/accounts-store';
import type { Notifier } from './notifier';
import type { PushCoordinator } from './push-coordinator';

interface WakeServices {
  readonly platform: Platform;
  readonly accounts: AccountsStore;
  readonly notifier: Notifier;
  readonly push: PushCoordinator;
}

async function wakeAccount(
  { notifier, push }: WakeServices,
  client: Client,
  reason: Wake['reason'],
): Promise<void> {
  if (reason === 'endpoint-changed') await push.renewRegistration(client);
  if (reason === 'push' && (await push.takePendingTest(client))) {
    await notifier.showTestNotification(client.id);
  }
  // After an endpoint change, this fetches the messages whose pushes went to the old endpoint.
  await client.synchronizeOnce();
}

/** Fetches and announces new messages. The system may suspend the app once this has resolved. */
export async function handleWake(
  services: WakeServices,
  { reason, instance }: Wake,
): Promise<void> {
  const { platform, accounts, notifier, push } = services;
  // The keychain may have been locked when the app started.
  await accounts.loadAccounts();
  const state = accounts.state.getState();
  // A removal was interrupted before it revoked the endpoint.
  if (
    instance !== null &&
    state.phase === 'loaded' &&
    !state.accounts.some(({ id }) => id === instance)
  ) {
    await Promise.all([notifier.clearAccount(instance), push.unregisterAccount(instance)]);
  }

  const clients = listClients(state).filter(({ id }) => instance === null || id === instance);
  await Promise.all([
    push.updateRegistrations(),
    ...clients.map((client) =>
      wakeAccount(services, client, reason).catch((error: unknown) => {
        // The server keeps the messages for the next wake.
        if (!(error instanceof ClientError)) platform.reportError(error);
      }),
    ),
  ]);
  await notifier.waitUntilIdle();
}

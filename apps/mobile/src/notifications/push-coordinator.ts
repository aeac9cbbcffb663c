import type { Client, PushResult, Unsubscribe } from '@waxwing/client';
import type { StoreApi } from 'zustand';

import type { Platform } from '../platform/interfaces';
import { listClients, type AccountsStore } from '../store/accounts-store';
import { AccountPushRegistration, type PushState } from './push-registration';
import { PushSettings } from './push-settings';

/** Registers every account for push when it opens, and again whenever that may have been undone. */
export class PushCoordinator {
  private readonly settings: PushSettings;
  private readonly registrations = new Map<string, AccountPushRegistration>();

  constructor(
    private readonly platform: Platform,
    private readonly accounts: AccountsStore,
  ) {
    this.settings = new PushSettings(platform.settingsStorage);
    accounts.watchClients((client) => this.watchClient(client));
    // The user may have installed or removed a distributor.
    platform.lifecycle.onChange((isInForeground) => {
      if (isInForeground) void this.updateRegistrations();
    });
  }

  getStateStore(client: Client): StoreApi<PushState> {
    return this.getRegistration(client).state;
  }

  /** Never rejects: each account's failure is in its own state. */
  async updateRegistrations(): Promise<void> {
    await Promise.all(
      this.listRegistrations().map((registration) => registration.updateRegistration()),
    );
  }

  renewRegistration(client: Client): Promise<void> {
    return this.getRegistration(client).renewRegistration();
  }

  /** Turns push on for `client`, and moves every account that has push on to this distributor. */
  async selectDistributor(client: Client, distributorId: string): Promise<void> {
    await this.settings.saveDistributorId(distributorId);
    await this.settings.saveFlag(client.id, 'isDisabled', false);
    for (const registration of this.listRegistrations()) void registration.renewRegistration();
  }

  async disablePush(client: Client): Promise<void> {
    await this.settings.saveFlag(client.id, 'isDisabled', true);
    void this.getRegistration(client).updateRegistration();
  }

  /** After `accepted`, the account's next push shows a test notification. */
  async sendTestPush(client: Client): Promise<PushResult> {
    // The push can arrive before the server's response does.
    await this.settings.saveFlag(client.id, 'isTestPending', true);
    let result: PushResult | undefined;
    try {
      result = await client.push.sendTestPush();
      if (result === 'gone') void this.renewRegistration(client);
      return result;
    } finally {
      if (result !== 'accepted') await this.settings.saveFlag(client.id, 'isTestPending', false);
    }
  }

  /** Returns whether a test was pending, and ends it. */
  async takePendingTest(client: Client): Promise<boolean> {
    if (!(await this.settings.getFlag(client.id, 'isTestPending'))) return false;
    await this.settings.saveFlag(client.id, 'isTestPending', false);
    return true;
  }

  /** Revokes the endpoint of a removed account at the distributor, and deletes its settings. */
  async unregisterAccount(accountId: string): Promise<void> {
    await this.registrations.get(accountId)?.close();
    this.registrations.delete(accountId);
    await this.platform.push.unregister(accountId);
    await this.settings.deleteAccountFlags(accountId);
  }

  private listRegistrations(): AccountPushRegistration[] {
    return listClients(this.accounts.state.getState()).map((client) =>
      this.getRegistration(client),
    );
  }

  private getRegistration(client: Client): AccountPushRegistration {
    const registration =
      this.registrations.get(client.id) ??
      new AccountPushRegistration(this.platform, this.settings, client);
    this.registrations.set(client.id, registration);
    return registration;
  }

  private watchClient(client: Client): Unsubscribe {
    const registration = this.getRegistration(client);
    void registration.updateRegistration();
    const subscriptions = [
      // A server that was unreachable is back.
      client.addListener('connection', (state) => {
        if (state === 'connected') void registration.updateRegistration();
      }),
      // The account may have been reinstated, or registered again.
      client.addListener('change', ({ hasAccountChange }) => {
        if (hasAccountChange) void registration.updateRegistration();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }
}

import { ClientError, fetchServerInfo, type Client } from '@waxwing/client';
import { getHost } from '@waxwing/protocol';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { Platform, PushDistributor } from '../platform/interfaces';
import { getDistributorId, resolvePushMethod, type PushMethod } from './push-method';
import type { PushSettings } from './push-settings';

export interface PushState {
  /** Null until the installed distributors have been read. */
  readonly method: PushMethod | null;
  readonly distributors: readonly PushDistributor[];
  readonly phase: 'updating' | 'ready' | 'failed';
  /** Why `phase` is `failed`. */
  readonly error: unknown;
}

/** The distributor refused the registration, or did not answer in time. */
export class DistributorError extends Error {
  override readonly name = 'DistributorError';
}

/** Applies the settings to one account's endpoint, at the distributor and on its server. */
export class AccountPushRegistration {
  readonly state: StoreApi<PushState> = createStore<PushState>(() => ({
    method: null,
    distributors: [],
    phase: 'updating',
    error: null,
  }));
  private readonly mutex = new Mutex();
  /** The distributor whose endpoint the server has confirmed since the app started. */
  private registeredDistributorId: string | null = null;
  private isClosed = false;

  constructor(
    private readonly platform: Platform,
    private readonly settings: PushSettings,
    private readonly client: Client,
  ) {}

  /** Registers or revokes if the method has changed, or the last attempt failed. Never rejects. */
  updateRegistration(): Promise<void> {
    return this.mutex.runExclusive(() => this.applyMethod());
  }

  /** Like `updateRegistration`, for an endpoint that may have been replaced or lost. */
  renewRegistration(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.registeredDistributorId = null;
      return this.applyMethod();
    });
  }

  /** Resolves once the running update has ended. No other starts. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.mutex.waitForUnlock();
  }

  private async applyMethod(): Promise<void> {
    if (this.isClosed) return;
    try {
      const { method, distributors } = await this.readMethod();
      const distributorId = getDistributorId(method);
      const previous = this.state.getState();
      // The phase of the previous distributor says nothing about a new one.
      const isUnchanged = previous.method && getDistributorId(previous.method) === distributorId;
      const phase = isUnchanged ? previous.phase : 'updating';
      this.state.setState({ method, distributors, phase });
      if (distributorId === null) await this.revokeEndpoint();
      else await this.registerEndpoint(distributorId);
      this.state.setState({ phase: 'ready', error: null });
    } catch (error) {
      this.registeredDistributorId = null;
      this.state.setState({ phase: 'failed', error });
    }
  }

  private async readMethod(): Promise<Pick<PushState, 'distributors'> & { method: PushMethod }> {
    const status = await this.platform.push.status();
    const method = resolvePushMethod(
      status,
      await this.settings.getDistributorId(),
      await this.settings.getFlag(this.client.id, 'isDisabled'),
    );
    return { method, distributors: status.distributors };
  }

  private async registerEndpoint(distributorId: string): Promise<void> {
    const { platform, client } = this;
    const { status } = await client.account.getProfile();
    if (status !== 'active') throw new ClientError(`account_${status}`);
    if (distributorId === this.registeredDistributorId) return;

    this.state.setState({ phase: 'updating' });
    const { vapidPublicKey } = await fetchServerInfo(platform, getHost(client.address));
    // Registering with a distributor that was replaced meanwhile would end the other accounts' push.
    if (getDistributorId((await this.readMethod()).method) !== distributorId) {
      void this.updateRegistration();
      return;
    }
    await this.settings.saveFlag(client.id, 'isSubscribed', true);
    const endpoint = await platform.push
      .register({ instance: client.id, distributorId, vapidPublicKey })
      .catch((cause: unknown) => {
        throw new DistributorError(`Distributor ${distributorId} gave no endpoint`, { cause });
      });
    await client.push.saveSubscription(endpoint);
    this.registeredDistributorId = distributorId;
  }

  private async revokeEndpoint(): Promise<void> {
    const { platform, settings, client } = this;
    this.registeredDistributorId = null;
    if (!(await settings.getFlag(client.id, 'isSubscribed'))) return;
    await platform.push.unregister(client.id);
    await client.push.deleteSubscription();
    await settings.saveFlag(client.id, 'isSubscribed', false);
  }
}

import type {
  PushEndpoint,
  PushRegistration,
  PushService,
  PushStatus,
  Wake,
} from '../../apps/mobile/src/platform/interfaces';
import { Emitter } from './emitter';
import type { DeviceSettings } from './settings';

export class FakePushService implements PushService {
  /** The current registrations by instance. */
  readonly registrations = new Map<string, PushRegistration>();
  private readonly wakes = new Emitter<Wake>();
  readonly onWake = this.wakes.subscribe;

  constructor(private readonly settings: DeviceSettings) {}

  async register(registration: PushRegistration): Promise<PushEndpoint> {
    const { distributors, pushEndpoint } = this.settings;
    const { distributorId, instance } = registration;
    if (pushEndpoint === null || !distributors.some(({ id }) => id === distributorId)) {
      throw new Error(`Distributor ${distributorId} refused the registration.`);
    }
    // Android's connector has one distributor for the whole app.
    for (const other of this.registrations.values()) {
      if (other.distributorId !== distributorId) this.registrations.delete(other.instance);
    }
    this.registrations.set(instance, registration);
    return pushEndpoint;
  }

  async unregister(instance: string): Promise<void> {
    this.registrations.delete(instance);
  }

  async status(): Promise<PushStatus> {
    const { distributors, usesBackgroundRefresh } = this.settings;
    return { distributors, usesBackgroundRefresh };
  }

  /** Resolves when the app has handled the wake. */
  fireWake(wake: Wake = { reason: 'push', instance: null }): Promise<void> {
    return this.wakes.emitEvent(wake);
  }
}

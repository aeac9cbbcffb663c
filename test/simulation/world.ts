import { getHost } from '@waxwing/protocol';

import { InMemoryNetwork, type StandInServer } from '../stand-in';
import { FakeClock } from '../support/fake-clock';
import type { WorldTemplate } from './account-templates';
import { Journal } from './journal';
import { createFaultyInterceptor } from './network-faults';
import { Oracle } from './oracle';
import { getProfile, type Profile } from './profiles';
import { SeededRandom } from './random';
import { SimulatedPhone } from './simulated-phone';
import { TrafficMonitor } from './traffic-monitor';

/** The servers, phones and random source of one seed. */
export class World {
  readonly clock = new FakeClock();
  readonly network = new InMemoryNetwork(this.clock);
  readonly journal = new Journal(this.clock);
  readonly profile: Profile;
  readonly random: SeededRandom;
  /** They differ by seed, so that runs with few faults reach deep states. */
  readonly rates: { requestFault: number; slowStatement: number; maxLatencyMs: number };
  readonly servers: StandInServer[];
  readonly phones: SimulatedPhone[];
  readonly oracle = new Oracle(this);
  readonly traffic = new TrafficMonitor(this);

  constructor(seed: number, template: WorldTemplate) {
    this.profile = getProfile(seed);
    this.random = new SeededRandom(String(seed));
    this.rates = {
      requestFault: this.random.pickItem([0.03, 0.1, 0.3])!,
      slowStatement: this.random.pickItem([0, 0.02])!,
      maxLatencyMs: this.random.pickItem([0, 100, 1000])!,
    };
    this.servers = template.servers.map(({ host, snapshot }) => {
      const server = this.network.addServer(host);
      server.restoreSnapshot(snapshot);
      server.authenticator.verifiesSignatures = false;
      return server;
    });
    this.phones = template.accounts.map((account) => new SimulatedPhone(this, account));
    for (const phone of this.phones) {
      phone.connection.intercept(() => true, createFaultyInterceptor(this, phone));
    }
  }

  drawLatency() {
    return this.random.drawInteger(this.rates.maxLatencyMs);
  }

  getPhone(address: string) {
    return this.phones.find((phone) => phone.address === address)!;
  }

  getServer({ address }: SimulatedPhone) {
    return this.servers.find(({ host }) => host === getHost(address))!;
  }

  getMailbox(phone: SimulatedPhone) {
    return this.getServer(phone).getMailbox(phone.address);
  }

  /** Every ordered pair of two different phones. */
  listPairs() {
    return this.phones.flatMap((phone) =>
      this.phones.filter((peer) => peer !== phone).map((peer) => ({ phone, peer })),
    );
  }
}

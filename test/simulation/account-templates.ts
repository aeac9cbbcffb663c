import type { ClientPlatform } from '@waxwing/client';

import { InMemoryNetwork } from '../stand-in';
import { FakeClock } from '../support/fake-clock';
import { type DatabaseSnapshot, TestPhone } from '../support/test-phone';
import { createSeededCrypto, SeededRandom } from './random';

const NAMES_BY_HOST = {
  'chat.example.org': ['alice', 'bob'],
  'relay.example.net': ['carol'],
};

export interface AccountTemplate {
  name: string;
  address: string;
  secureItems: Map<string, string>;
  settingsItems: Map<string, string>;
  files: DatabaseSnapshot;
}

export interface WorldTemplate {
  servers: { host: string; snapshot: string }[];
  accounts: AccountTemplate[];
}

/** Registers the accounts that every seed starts from, because their prekeys cost more than a run. */
export async function createWorldTemplate() {
  const crypto = createSeededCrypto(new SeededRandom('accounts'));
  class SeededPhone extends TestPhone {
    protected override createRunPlatform(): ClientPlatform {
      return { ...super.createRunPlatform(), crypto };
    }
  }

  const clock = new FakeClock();
  const network = new InMemoryNetwork(clock);
  const template: WorldTemplate = { servers: [], accounts: [] };
  for (const [host, names] of Object.entries(NAMES_BY_HOST)) {
    const server = network.addServer(host);
    for (const name of names) {
      const phone = new SeededPhone(network, clock);
      await phone.start();
      await phone.createAccount({ host, displayName: name });
      await phone.stop();
      template.accounts.push({
        name,
        address: phone.address,
        secureItems: phone.platform.secureStorage.items,
        settingsItems: phone.platform.settingsStorage.items,
        files: phone.takeDatabaseSnapshot(),
      });
      await phone.dispose();
    }
    template.servers.push({ host, snapshot: server.takeSnapshot() });
  }
  return template;
}

import { InMemoryNetwork } from '../stand-in';
import { FakeClock } from '../support/fake-clock';
import type { ServerAdmin } from '../support/server-admin';
import { type Deployment, MAILBOX_ENVELOPES_PER_SENDER } from './deployment';

function addServer(network: InMemoryNetwork, host: string): ServerAdmin {
  const server = network.addServer(host);
  server.limits.mailboxPerSender.envelopeCount = MAILBOX_ENVELOPES_PER_SENDER;
  return {
    host,
    async setRegistrationPolicy(policy) {
      server.state.registrationPolicy = policy;
    },
    async setFederationRules(rules) {
      server.state.federation = rules;
    },
    createInvite: async (role) => server.createInvite({ role }),
    suspendAccount: async (address) => server.updateAccount(address, { suspended: true }),
  };
}

export async function startStandInDeployment(): Promise<Deployment> {
  const clock = new FakeClock();
  const network = new InMemoryNetwork(clock);
  const connection = network.createConnection();
  return {
    transports: { http: connection, sockets: connection, clock },
    home: addServer(network, 'home.example'),
    remote: addServer(network, 'remote.example'),
    dispose: () => Promise.resolve(),
  };
}

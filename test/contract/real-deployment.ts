import { realTransports } from '../../dev/node/real-transports';
import { startTemporaryServer } from '../../dev/servers/temporary-server';
import { connectAdmin } from '../support/server-admin';
import { type Deployment, MAILBOX_ENVELOPES_PER_SENDER } from './deployment';

export async function startRealDeployment(): Promise<Deployment> {
  const settings = {
    WAXWING_MAILBOX_MAX_ENVELOPES_PER_SENDER: String(MAILBOX_ENVELOPES_PER_SENDER),
  };
  const servers = await Promise.all([
    startTemporaryServer({ settings }),
    startTemporaryServer({ settings }),
  ]);
  const [home, remote] = await Promise.all([connectAdmin(servers[0]), connectAdmin(servers[1])]);
  return {
    transports: realTransports,
    home,
    remote,
    async dispose() {
      await Promise.all(servers.map((server) => server.dispose()));
    },
  };
}

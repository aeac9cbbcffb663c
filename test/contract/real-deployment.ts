import { getAccountId } from '@waxwing/protocol';
import { expect } from 'vitest';

import { realTransports } from '../../dev/node/real-transports';
import { createInvite } from '../../dev/servers/server-process';
import { startTemporaryServer, type TemporaryServer } from '../../dev/servers/temporary-server';
import { RawAccount } from '../support/raw-account';
import { type ContractServer, type Deployment, MAILBOX_ENVELOPES_PER_SENDER } from './deployment';

async function connectAdmin(server: TemporaryServer): Promise<ContractServer> {
  const admin = new RawAccount(realTransports, server.host);
  const createInviteCode: ContractServer['createInvite'] = async (role) =>
    (await createInvite(server, role)).code;
  await admin.register({ inviteCode: await createInviteCode('admin') });

  async function callAdminRoute(route: string, body: unknown) {
    expect((await admin.callRoute(route, { body })).status).toBeLessThan(300);
  }

  return {
    host: server.host,
    setRegistrationPolicy: (registrationPolicy) =>
      callAdminRoute('PUT /admin/policy', { registrationPolicy }),
    setFederationRules: (rules) => callAdminRoute('PUT /admin/federation', rules),
    createInvite: createInviteCode,
    suspendAccount: (address) =>
      callAdminRoute(`PUT /admin/users/${getAccountId(address)}/suspension`, { suspended: true }),
  };
}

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

import { getAccountId } from '@waxwing/protocol';

import { realTransports } from '../../dev/node/real-transports';
import { createInvite, type ServerDescription } from '../../dev/servers/server-process';
import type { FederationRules, RegistrationPolicy, Role } from '../stand-in';
import { RawAccount } from './raw-account';

/** What an operator or an admin can do to a server under test. */
export interface ServerAdmin {
  host: string;
  setRegistrationPolicy(policy: RegistrationPolicy): Promise<void>;
  setFederationRules(rules: FederationRules): Promise<void>;
  /** Returns the code of a single-use invite. */
  createInvite(role: Role): Promise<string>;
  suspendAccount(address: string): Promise<void>;
}

/** Registers an admin account on a real server, and acts through the admin routes. */
export async function connectAdmin(server: ServerDescription): Promise<ServerAdmin> {
  const admin = new RawAccount(realTransports, server.host);
  const createInviteCode = async (role: Role) => (await createInvite(server, role)).code;
  await admin.register({ inviteCode: await createInviteCode('admin') });

  async function callAdminRoute(route: string, body: unknown) {
    const { status } = await admin.callRoute(route, { body });
    if (status !== 200) throw new Error(`${route} answered with status ${status}.`);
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

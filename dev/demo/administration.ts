import type { Client, ClientPlatform } from '@waxwing/client';
import { getAccountId } from '@waxwing/protocol';
import { z } from 'zod';

import { loadCredentials } from '../../packages/client/src/account/credentials';
import { SignedRequester } from '../../packages/client/src/api/signed-requester';

const WEEK_SECONDS = 7 * 24 * 60 * 60;
const inviteSchema = z.object({ id: z.number(), code: z.string() });

/** The admin routes, called with the demo admin's key. */
export class DemoAdministration {
  private constructor(private readonly requester: SignedRequester) {}

  static async create(platform: ClientPlatform, admin: Client): Promise<DemoAdministration> {
    const credentials = await loadCredentials(platform, admin.id);
    if (credentials === null) throw new Error(`The keychain has no key for ${admin.address}.`);
    return new DemoAdministration(new SignedRequester(platform, credentials.identity));
  }

  /** Creates an invite in each state, and returns the codes that demo accounts register with. */
  async createInvites(): Promise<{ neighbours: string; personal: string }> {
    const revoked = await this.createInvite({ kind: 'server', maxUses: 5 });
    const path = `/admin/invites/${revoked.id}/revoke`;
    await this.requester.sendRequest({ method: 'POST', path }, z.unknown());
    const personal = await this.createInvite({ kind: 'server', maxUses: 1 });
    await this.createInvite({ kind: 'contact', maxUses: 1 });
    const neighbours = await this.createInvite({
      kind: 'server',
      maxUses: 10,
      expiresInSeconds: WEEK_SECONDS,
    });
    return { neighbours: neighbours.code, personal: personal.code };
  }

  async updateUser(user: Client, field: 'role' | 'suspension', body: object): Promise<void> {
    const path = `/admin/users/${getAccountId(user.address)}/${field}`;
    await this.requester.sendRequest({ method: 'PUT', path, body }, z.unknown());
  }

  private createInvite(body: object): Promise<z.infer<typeof inviteSchema>> {
    const request = { method: 'POST', path: '/admin/invites', body } as const;
    return this.requester.sendRequest(request, inviteSchema);
  }
}

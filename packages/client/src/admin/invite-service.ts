import { formatLink } from '@waxwing/protocol';
import { ignoredBodySchema, type ApiSchemas } from '../api/schemas';
import type { Page } from '../page';
import type { AdminRequester } from './admin-requester';
import { invitePageSchema, inviteSchema, type InviteRecord } from './schemas';

export type NewInvite = ApiSchemas['InviteRequest'];

export interface Invite extends InviteRecord {
  /** The `waxwing://join` link to share or to show as a QR code. */
  readonly link: string;
}

/** The invites that register members. */
export class InviteService {
  constructor(
    private readonly requester: AdminRequester,
    private readonly host: string,
  ) {}

  /** Newest first. */
  async listInvites(cursor: string | null = null): Promise<Page<Invite, string>> {
    const request = { method: 'GET', path: '/invites', query: { cursor } } as const;
    const { items, nextCursor } = await this.requester.sendRequest(request, invitePageSchema);
    return { items: items.map((record) => this.addLink(record)), nextCursor };
  }

  async createInvite(body: NewInvite): Promise<Invite> {
    const request = { method: 'POST', path: '/invites', body } as const;
    return this.addLink(await this.requester.sendRequest(request, inviteSchema));
  }

  async revokeInvite(inviteId: number): Promise<void> {
    const request = { method: 'POST', path: `/invites/${inviteId}/revoke` } as const;
    await this.requester.sendRequest(request, ignoredBodySchema);
  }

  /** Builds the link from validated parts, so that the user shares no text that a server wrote. */
  private addLink(record: InviteRecord): Invite {
    const contactAddress = record.kind === 'contact' ? record.createdBy : null;
    const { host } = this;
    const link = formatLink({ kind: 'join', host, inviteCode: record.code, contactAddress });
    return { ...record, link };
  }
}

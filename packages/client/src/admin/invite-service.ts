import { formatLink } from '@waxwing/protocol';
import { ignoredBodySchema, type ApiSchemas } from '../api/schemas';
import type { Page } from '../page';
import type { AdminRequester } from './admin-requester';
import { invitePageSchema, ownInviteSchema, type InviteRecord } from './schemas';

export type NewInvite = ApiSchemas['InviteRequest'];

/** An invite that this account created. */
export interface OwnInvite extends InviteRecord {
  readonly code: string;
  /** The `waxwing://join` link to share or to show as a QR code. */
  readonly link: string;
}

/** The server gives an invite's code to its creator only. */
export type Invite = OwnInvite | (InviteRecord & { readonly code: null });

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
    const invites = items.map(({ code, ...record }) =>
      code === null ? { ...record, code } : this.addLink({ ...record, code }),
    );
    return { items: invites, nextCursor };
  }

  async createInvite(body: NewInvite): Promise<OwnInvite> {
    const request = { method: 'POST', path: '/invites', body } as const;
    return this.addLink(await this.requester.sendRequest(request, ownInviteSchema));
  }

  async revokeInvite(inviteId: number): Promise<void> {
    const request = { method: 'POST', path: `/invites/${inviteId}/revoke` } as const;
    await this.requester.sendRequest(request, ignoredBodySchema);
  }

  /** Builds the link from validated parts, so that the user shares no text that a server wrote. */
  private addLink(record: Omit<OwnInvite, 'link'>): OwnInvite {
    const contactAddress = record.kind === 'contact' ? record.createdBy : null;
    const { host } = this;
    const link = formatLink({ kind: 'join', host, inviteCode: record.code, contactAddress });
    return { ...record, link };
  }
}

import type { AccountService } from '../account/account-service';
import type { ClientContext } from '../context';
import { AdminRequester } from './admin-requester';
import { InviteService } from './invite-service';
import { ModerationService } from './moderation-service';
import { PolicyService } from './policy-service';

/** The tools of moderators and admins. The server checks the role of every call. */
export class AdminService {
  readonly invites: InviteService;
  readonly moderation: ModerationService;
  readonly policy: PolicyService;

  constructor({ api, database }: ClientContext, account: AccountService) {
    const requester = new AdminRequester(api.requester, account);
    this.invites = new InviteService(requester, api.requester.ownHost);
    this.moderation = new ModerationService(requester, database);
    this.policy = new PolicyService(requester);
  }
}

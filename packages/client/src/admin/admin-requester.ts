import type { AccountService } from '../account/account-service';
import { ignoredBodySchema, type Schema } from '../api/schemas';
import type { ApiRequest, SignedRequester } from '../api/signed-requester';
import { ClientError, hasErrorCode } from '../errors';

/** Calls the routes under `/admin`, and reads the role again after a refusal. */
export class AdminRequester {
  constructor(
    private readonly requester: SignedRequester,
    private readonly account: AccountService,
  ) {}

  /** `request.path` is relative to `/admin`. */
  async sendRequest<Body>(request: ApiRequest, schema: Schema<Body>): Promise<Body> {
    try {
      return await this.requester.sendRequest(
        { ...request, path: `/admin${request.path}` },
        schema,
      );
    } catch (error) {
      if (hasErrorCode(error, 'role_required', 'account_suspended', 'account_unknown')) {
        await this.refreshProfile();
      }
      throw error;
    }
  }

  /** For a request that can change the caller's own role or count of open reports. */
  async sendCommand(request: ApiRequest): Promise<void> {
    await this.sendRequest(request, ignoredBodySchema);
    await this.refreshProfile();
  }

  /** A network failure here must not replace the result of the request. Synchronization retries. */
  private async refreshProfile(): Promise<void> {
    try {
      await this.account.refreshProfile();
    } catch (error) {
      if (!(error instanceof ClientError)) throw error;
    }
  }
}

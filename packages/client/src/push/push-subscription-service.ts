import { z } from 'zod/v3';
import type { ApiSchemas, SchemaFor } from '../api/schemas';
import type { ClientContext } from '../context';
import { hasErrorCode } from '../errors';

const PATH = '/push-subscription';

const pushOutcomeSchema = z.object({
  result: z.enum(['accepted', 'gone', 'rejected', 'unavailable', 'unreachable', 'private_address']),
}) satisfies SchemaFor<'PushOutcome'>;

/** What happened when the server called the push endpoint. */
export type PushResult = ApiSchemas['PushResult'];

/** The Web Push endpoint that the account's server calls to wake this phone. */
export class PushSubscriptionService {
  constructor(private readonly context: ClientContext) {}

  /** Replaces any earlier subscription. */
  async saveSubscription(body: ApiSchemas['PushSubscriptionRequest']): Promise<void> {
    const request = { method: 'PUT', path: PATH, body } as const;
    await this.context.api.requester.sendCommand(request);
  }

  /** Succeeds if the server has no subscription, or no longer knows the account. */
  async deleteSubscription(): Promise<void> {
    const request = { method: 'DELETE', path: PATH } as const;
    try {
      await this.context.api.requester.sendCommand(request);
    } catch (error) {
      if (!hasErrorCode(error, 'account_unknown')) throw error;
    }
  }

  /** Asks the server to send one push. Without a subscription, the result is `gone`. */
  async sendTestPush(): Promise<PushResult> {
    const request = { method: 'POST', path: `${PATH}/test` } as const;
    try {
      return (await this.context.api.requester.sendRequest(request, pushOutcomeSchema)).result;
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) return 'gone';
      throw error;
    }
  }
}

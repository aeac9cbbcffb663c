import {
  checkIdentityKey,
  checkKeyBundle,
  getAlias,
  getHost,
  type CryptoPrimitives,
  type KeyBundle,
} from '@waxwing/protocol';
import { ClientError, convertKeyErrors } from '../errors';
import {
  accountInfoSchema,
  keyBundleSchema,
  mailboxPageSchema,
  resolvedAliasSchema,
  sendMessagesResponseSchema,
  type AccountInfo,
  type ApiSchemas,
  type MailboxPage,
} from './schemas';
import type { SignedRequester } from './signed-requester';

/** The messaging routes. No identity key leaves this class without passing the key check. */
export class ServerApi {
  constructor(
    readonly requester: SignedRequester,
    private readonly crypto: CryptoPrimitives,
  ) {}

  registerAccount(body: ApiSchemas['RegisterRequest']): Promise<AccountInfo> {
    const request = { method: 'POST', path: '/register', body } as const;
    return this.requester.sendRequest(request, accountInfoSchema);
  }

  fetchAccount(): Promise<AccountInfo> {
    return this.requester.sendRequest({ method: 'GET', path: '/account' }, accountInfoSchema);
  }

  deleteAccount(): Promise<void> {
    return this.requester.sendCommand({ method: 'DELETE', path: '/account' });
  }

  uploadPrekeys(body: ApiSchemas['UploadPrekeysRequest']): Promise<void> {
    return this.requester.sendCommand({ method: 'POST', path: '/prekeys', body });
  }

  async fetchKeyBundle(address: string): Promise<KeyBundle> {
    const request = { method: 'GET', host: getHost(address), path: `/keys/${address}` } as const;
    const bundle = await this.requester.sendRequest(request, keyBundleSchema);
    convertKeyErrors(address, () => checkKeyBundle(this.crypto, address, bundle));
    return bundle;
  }

  async resolveAlias(
    alias: string,
    host: string,
  ): Promise<{ address: string; identityKey: Uint8Array }> {
    const request = { method: 'GET', host, path: `/resolve/${alias}` } as const;
    const { address, identityKey } = await this.requester.sendRequest(request, resolvedAliasSchema);
    if (getAlias(address) !== alias || getHost(address) !== host) {
      throw new ClientError('invalid_response', { host });
    }
    convertKeyErrors(address, () => checkIdentityKey(this.crypto, address, identityKey));
    return { address, identityKey };
  }

  /** Resolves once the recipient's server has committed every envelope. */
  async sendEnvelopes(body: ApiSchemas['SendMessagesRequest']): Promise<void> {
    await this.requester.sendRequest(
      { method: 'POST', host: getHost(body.recipient), path: '/messages', body },
      sendMessagesResponseSchema.refine(
        ({ serverMsgIds }) => serverMsgIds.length === body.envelopes.length,
      ),
    );
  }

  fetchMailboxPage(): Promise<MailboxPage> {
    return this.requester.sendRequest({ method: 'GET', path: '/messages' }, mailboxPageSchema);
  }

  acknowledgeEnvelopes(body: ApiSchemas['AcknowledgeMessagesRequest']): Promise<void> {
    return this.requester.sendCommand({ method: 'POST', path: '/messages/ack', body });
  }

  submitReport(body: ApiSchemas['ReportRequest']): Promise<void> {
    const host = getHost(body.reportedAddress);
    return this.requester.sendCommand({ method: 'POST', host, path: '/reports', body });
  }
}

import type { Identity } from '@waxwing/protocol';
import type { Emitter } from 'mitt';
import type { ServerApi } from './api/server-api';
import type { ClientPlatform } from './platform/interfaces';
import type { Scheduler } from './scheduler';
import type { Change, Database } from './storage/database';

/** `unreachable`: the account's own server did not answer the last attempt. */
export type ConnectionState = 'connecting' | 'connected' | 'unreachable';

// mitt requires a type alias here, because an interface has no index signature.
export type ClientEvents = {
  /** A committed transaction changed what the screens show. */
  change: Change;
  /**
   * New text from this contact has been decrypted and stored. It is never emitted for a blocked
   * sender, and only for the first messages of a request.
   */
  incomingMessage: { readonly contactId: number };
  connection: ConnectionState;
};

/** What every part of one account's client shares. */
export interface ClientContext {
  readonly platform: ClientPlatform;
  readonly identity: Identity;
  readonly database: Database;
  readonly api: ServerApi;
  readonly scheduler: Scheduler;
  readonly events: Emitter<ClientEvents>;
}

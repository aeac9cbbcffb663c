import { createStore, type StoreApi } from 'zustand';

import type { AccountsStore } from '../store/accounts-store';
import type { Route } from './routes';

export interface RouteRequest {
  readonly route: Route;
  /** The local id of the account to open `route` in. Undefined means the active account. */
  readonly accountId?: string;
}

/** Routes that code outside the navigator has asked for, queued until the navigator has them. */
export class RouteRequests {
  readonly queue: StoreApi<readonly RouteRequest[]> = createStore<readonly RouteRequest[]>(
    () => [],
  );

  constructor(private readonly accounts: AccountsStore) {}

  /** Switches to `accountId`, if given, and opens `route` once that account's screens exist. */
  openRoute(route: Route, accountId?: string): void {
    if (accountId !== undefined) this.accounts.selectAccount(accountId);
    this.queue.setState((requests) => [...requests, { route, accountId }], true);
  }

  removeRequest(request: RouteRequest): void {
    this.queue.setState((requests) => requests.filter((other) => other !== request), true);
  }
}

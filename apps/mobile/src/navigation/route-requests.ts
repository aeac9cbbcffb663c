import { formatLink, type Link } from '@waxwing/protocol';
import { createStore, type StoreApi } from 'zustand';

import type { Route } from './routes';

export interface RouteRequest {
  /** Undefined for a request that only switches accounts. */
  readonly route?: Route;
  /** The local id of the account to open `route` in. Undefined means the active account. */
  readonly accountId?: string;
}

/** Returns the address from the latest contact link that has not been opened yet, or null. */
export function findPendingContact(requests: readonly RouteRequest[]): string | null {
  const addresses = requests.flatMap(({ route }) =>
    route?.name === 'NewChat' ? (route.params?.input ?? []) : [],
  );
  return addresses.at(-1) ?? null;
}

/** Routes that code outside the navigator has asked for, queued until the navigator has them. */
export class RouteRequests {
  readonly queue: StoreApi<readonly RouteRequest[]> = createStore<readonly RouteRequest[]>(
    () => [],
  );

  /** Switches to `accountId`, if given, and opens `route` once that account's screens exist. */
  openRoute(route: Route, accountId?: string): void {
    this.addRequest({ route, accountId });
  }

  /** Opens the screen that `link` fills in. It contacts no host. */
  openAppLink(link: Link): void {
    if (link.kind === 'contact')
      this.openRoute({ name: 'NewChat', params: { input: link.address } });
    else this.openRoute({ name: 'Connect', params: { link: formatLink(link) } });
  }

  /** A screen with unsaved text asks first. If the user keeps editing, the request is dropped. */
  switchAccount(accountId: string): void {
    this.addRequest({ accountId });
  }

  removeRequest(request: RouteRequest): void {
    this.queue.setState((requests) => requests.filter((other) => other !== request), true);
  }

  private addRequest(request: RouteRequest): void {
    this.queue.setState((requests) => [...requests, request], true);
  }
}

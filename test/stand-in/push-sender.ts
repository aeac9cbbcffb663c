import { SECOND } from '../support/fake-clock';
import type { StandInServer } from './server';

const PUSH_DELAY_MS = 3 * SECOND;

/** Records the pushes that a server would send. It contacts no endpoint. */
export class PushSender {
  /** The endpoint of each push so far. */
  readonly sentEndpoints: string[] = [];
  /** Lets a test turn a push into a wake. */
  onPush?: (endpoint: string) => void;
  private readonly scheduledAddresses = new Set<string>();

  constructor(private readonly server: StandInServer) {}

  sendPush(address: string) {
    const endpoint = this.server.state.accounts[address]?.pushSubscription?.endpoint;
    if (endpoint) {
      this.sentEndpoints.push(endpoint);
      this.onPush?.(endpoint);
    }
  }

  /** Sends one push after a delay, unless by then the mailbox holds only receipts. */
  schedulePush(address: string) {
    if (this.scheduledAddresses.has(address) || !this.server.getAccount(address).pushSubscription) {
      return;
    }
    this.scheduledAddresses.add(address);
    this.server.clock.setTimer(() => {
      this.scheduledAddresses.delete(address);
      if (this.server.state.accounts[address]?.mailbox.some(({ kind }) => kind !== 'receipt')) {
        this.sendPush(address);
      }
    }, PUSH_DELAY_MS);
  }
}

import { refreshAccount } from '../account/account-table';
import type { AccountInfo } from '../api/schemas';
import { CoalescedTask } from '../coalesced-task';
import type { ClientContext, ConnectionState } from '../context';
import { MINUTE_MS, SECOND_MS } from '../durations';
import { ClientError } from '../errors';
import type { Inbox } from '../inbox/inbox';
import type { Outbox } from '../outbox/outbox';
import { maintainPrekeys } from '../prekeys/prekey-uploads';
import type { Timer } from '../scheduler';
import { ServerSocket } from './server-socket';

const POLL_INTERVAL_MS = 10 * SECOND_MS;
/** With a working socket, polling only covers what the socket missed. */
const POLL_INTERVAL_WITH_SOCKET_MS = MINUTE_MS;

/** Synchronizes the account with its own server, by socket and, in the foreground, by polling. */
export class Synchronizer {
  connectionState: ConnectionState = 'connecting';
  private readonly task = new CoalescedTask(() => this.performSynchronization());
  private readonly socket: ServerSocket;
  private readonly pollTimer: Timer;
  private isInForeground = false;

  constructor(
    private readonly context: ClientContext,
    private readonly inbox: Inbox,
    private readonly outbox: Outbox,
  ) {
    const { scheduler } = context;
    this.pollTimer = scheduler.createTimer();
    this.socket = new ServerSocket(context, {
      onReady: () => {
        inbox.requireFetch();
        this.startSynchronization();
      },
      onDisconnect: () => this.startSynchronization(),
      onAccountChange: () => this.startSynchronization(),
      onEnvelope: (entry) =>
        scheduler.runInBackground(
          inbox.receiveFromSocket(entry).catch((error: unknown) => {
            this.schedulePoll(POLL_INTERVAL_MS);
            throw error;
          }),
        ),
    });
  }

  /** Reads the account, empties the mailbox and maintains the prekeys. */
  synchronizeAccount(): Promise<void> {
    return this.task.run();
  }

  startSynchronization(): void {
    this.context.scheduler.runInBackground(this.task.run());
  }

  /** An open socket stays open in the background, for as long as the system lets it. */
  setForeground(isInForeground: boolean): void {
    this.isInForeground = isInForeground;
    if (isInForeground) this.reconnectNow();
    else this.pollTimer.cancel();
  }

  reconnectNow(): void {
    this.socket.ensureConnected();
    this.startSynchronization();
  }

  close(): void {
    this.socket.close();
  }

  private async performSynchronization(): Promise<void> {
    let pollIntervalMs = POLL_INTERVAL_MS;
    try {
      const account = await this.fetchAccount();
      if (account !== null && !account.suspended) {
        await this.inbox.fetchMailbox();
        await maintainPrekeys(this.context, account);
      }
      if (this.socket.isReady) pollIntervalMs = POLL_INTERVAL_WITH_SOCKET_MS;
    } finally {
      this.schedulePoll(pollIntervalMs);
    }
  }

  /** This one request decides the connection state, so that the state cannot flap within a poll. */
  private async fetchAccount(): Promise<AccountInfo | null> {
    try {
      const account = await refreshAccount(this.context);
      this.setConnectionState('connected');
      return account;
    } catch (error) {
      if (error instanceof ClientError) this.setConnectionState('unreachable');
      throw error;
    }
  }

  private schedulePoll(delayMs: number): void {
    if (this.isInForeground) this.pollTimer.start(delayMs, () => this.startSynchronization());
  }

  private setConnectionState(state: ConnectionState): void {
    if (state === this.connectionState) return;
    const hasRegainedConnectivity = this.connectionState === 'unreachable';
    this.connectionState = state;
    this.context.events.emit('connection', state);
    if (hasRegainedConnectivity) this.context.scheduler.runInBackground(this.outbox.sendAllNow());
  }
}

import {
  hasErrorCode,
  isBlocked,
  type Change,
  type Client,
  type Conversation,
  type Unsubscribe,
} from '@waxwing/client';
import { Mutex } from 'async-mutex';

import { i18n, isolateText } from '../i18n';
import type { Platform } from '../platform/interfaces';
import type { AccountsStore } from '../store/accounts-store';
import {
  formatNotificationId,
  parseNotificationId,
  type NotificationTarget,
} from './notification-ids';

function isNotifiable({ contact, unreadCount }: Conversation): boolean {
  return unreadCount > 0 && !isBlocked(contact);
}

async function isHandled(
  client: Client,
  { subject }: NotificationTarget,
  { contactIds }: Change,
): Promise<boolean> {
  if (subject === 'test') return false;
  if (subject === 'requests') return !(await client.requests.hasUnreadRequest());
  if (subject === 'reports') return (await client.account.getProfile()).openReportCount === 0;
  return contactIds.has(subject) && !isNotifiable(await client.chats.getConversation(subject));
}

/** Shows one notification for each chat with unread messages, one for requests and one for reports. */
export class Notifier {
  /** Keeps a notification from appearing after the change that should have cleared it. */
  private readonly mutex = new Mutex();
  /** Those that may be showing, by id. The user can dismiss one without the app knowing. */
  private readonly shownTargets = new Map<string, NotificationTarget>();
  private focusedTarget: NotificationTarget | null = null;

  constructor(
    private readonly platform: Platform,
    accounts: AccountsStore,
  ) {
    void this.enqueueTask(() => this.loadShownTargets());
    accounts.watchClients((client) => this.watchClient(client));
    platform.lifecycle.onChange(() => this.clearFocusedTarget());
  }

  /** Clears the notification of what is on screen, and suppresses it while in the foreground. */
  focusTarget(target: NotificationTarget): Unsubscribe {
    this.focusedTarget = target;
    this.clearFocusedTarget();
    return () => {
      if (this.focusedTarget === target) this.focusedTarget = null;
    };
  }

  showTestNotification(accountId: string): Promise<void> {
    const title = i18n.t('notifications:test.title');
    const body = i18n.t('notifications:test.body');
    return this.enqueueTask(() =>
      this.showNotification({ accountId, subject: 'test' }, title, body),
    );
  }

  clearAccount(accountId: string): Promise<void> {
    return this.enqueueTask(async () => {
      for (const target of this.listShownTargets(accountId)) await this.clearNotification(target);
    });
  }

  /** Resolves once every message that has arrived so far has had its notification. */
  waitUntilIdle(): Promise<void> {
    return this.enqueueTask(() => Promise.resolve());
  }

  private enqueueTask(task: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(task).catch((error: unknown) => {
      if (!hasErrorCode(error, 'closed')) this.platform.reportError(error);
    });
  }

  private watchClient(client: Client): Unsubscribe {
    const subscriptions = [
      client.addListener('incomingMessage', ({ contactId }) => {
        void this.enqueueTask(() => this.announceMessage(client, contactId));
      }),
      client.addListener('change', (change) => {
        void this.enqueueTask(() => this.clearHandledTargets(client, change));
      }),
      this.watchReportCount(client),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Notifies when the count of open reports rises. It says nothing about them. */
  private watchReportCount(client: Client): Unsubscribe {
    let previousCount = Infinity;
    const announceIncrease = (): void => {
      // Read now, because the count may change again while the task is queued.
      const profile = client.account.getProfile().catch(() => null);
      void this.enqueueTask(async () => {
        const count = (await profile)?.openReportCount ?? previousCount;
        const hasRisen = count > previousCount;
        previousCount = count;
        if (!hasRisen) return;
        const reports = { accountId: client.id, subject: 'reports' } as const;
        await this.showUnlessDisplayed(reports, i18n.t('notifications:newReport'));
      });
    };
    announceIncrease();
    return client.addListener('change', ({ hasAccountChange }) => {
      if (hasAccountChange) announceIncrease();
    });
  }

  /** Notifications outlive the process that showed them. */
  private async loadShownTargets(): Promise<void> {
    for (const id of await this.platform.notifications.listNotificationIds()) {
      const target = parseNotificationId(id);
      if (target !== null) this.shownTargets.set(id, target);
    }
  }

  private listShownTargets(accountId: string): NotificationTarget[] {
    return [...this.shownTargets.values()].filter((target) => target.accountId === accountId);
  }

  private async announceMessage(client: Client, contactId: number): Promise<void> {
    const conversation = await client.chats.getConversation(contactId);
    const chat = { accountId: client.id, subject: contactId };
    if (!isNotifiable(conversation) || this.isOnScreen(chat)) return;

    const { status, nickname } = conversation.contact;
    const title = i18n.t('notifications:newMessage');
    if (status === 'accepted') {
      return this.showNotification(chat, title, nickname ? isolateText(nickname) : undefined);
    }
    await this.showUnlessDisplayed({ accountId: client.id, subject: 'requests' }, title);
  }

  /** Replacing a notification alerts again, which any number of unknown senders could cause. */
  private async showUnlessDisplayed(target: NotificationTarget, title: string): Promise<void> {
    const displayedIds = await this.platform.notifications.listNotificationIds();
    if (this.isOnScreen(target) || displayedIds.includes(formatNotificationId(target))) return;
    await this.showNotification(target, title);
  }

  /** Clears what the user has read, declined, blocked or deleted. */
  private async clearHandledTargets(client: Client, change: Change): Promise<void> {
    for (const target of this.listShownTargets(client.id)) {
      if (await isHandled(client, target, change)) await this.clearNotification(target);
    }
  }

  private isOnScreen({ accountId, subject }: NotificationTarget): boolean {
    return (
      this.focusedTarget?.accountId === accountId &&
      this.focusedTarget.subject === subject &&
      this.platform.lifecycle.isInForeground()
    );
  }

  private clearFocusedTarget(): void {
    const target = this.focusedTarget;
    if (target && this.isOnScreen(target))
      void this.enqueueTask(() => this.clearNotification(target));
  }

  private async showNotification(
    target: NotificationTarget,
    title: string,
    body?: string,
  ): Promise<void> {
    const id = formatNotificationId(target);
    const channelName = i18n.t('notifications:channelName');
    this.shownTargets.set(id, target);
    await this.platform.notifications.showNotification({ id, title, body, channelName });
  }

  private async clearNotification(target: NotificationTarget): Promise<void> {
    const id = formatNotificationId(target);
    if (this.shownTargets.delete(id)) await this.platform.notifications.cancelNotification(id);
  }
}

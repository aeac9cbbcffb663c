import type { Client } from '@waxwing/client';

import { HeadlessPhone } from '../node/headless-phone';
import { realTransports } from '../node/real-transports';
import { createInvite, type ServerDescription } from '../servers/server-process';
import { createDemoInvites } from './administration';
import { DEMO_EXCHANGES, type DemoExchange } from './conversations';
import { getContactId, receiveMessage, sendMessage } from './exchange-messages';
import { type AccountName, listDemoAccounts } from './people';
import type { PhoneImage } from './phone-image';

const MINUTE_MS = 60_000;

/** Both must have open registration, and federate with each other. */
export type DemoServers = Readonly<Record<'home' | 'remote', ServerDescription>>;

function getStartTime({ start }: DemoExchange, now: number): number {
  if ('minutesAgo' in start) return now - start.minutesAgo * MINUTE_MS;
  const date = new Date(now);
  date.setDate(date.getDate() - start.daysAgo);
  return date.setHours(start.hour, start.minute);
}

class DemoSeeder {
  readonly phones = new Map<string, HeadlessPhone>();
  private readonly clients = {} as Record<AccountName, Client>;
  /** The time on every phone. Setting it back dates the messages; the client corrects the skew. */
  private time = Date.now();

  async registerAccounts(servers: DemoServers): Promise<void> {
    const inviteCodes: Record<string, string> = {
      admin: (await createInvite(servers.home, 'admin')).code,
    };
    for (const [name, { displayName, server, phone: phoneName, invite }] of listDemoAccounts()) {
      const phone = this.phones.get(phoneName) ?? (await this.startPhone(phoneName));
      const client = await phone.manager.createAccount({
        host: servers[server].host,
        displayName,
        inviteCode: invite && inviteCodes[invite],
      });
      this.clients[name] = client;
      if (invite === 'admin') Object.assign(inviteCodes, await createDemoInvites(client));
    }
  }

  async exchangeMessages(): Promise<void> {
    const now = Date.now();
    for (const exchange of DEMO_EXCHANGES) {
      this.time = getStartTime(exchange, now);
      await this.runExchange(exchange);
    }
    this.time = now;
  }

  /** Everything besides messages: a nickname, verified contacts, a draft, a block and a report. */
  async addDetails(): Promise<void> {
    const { alex, coinTips, grandad, mara, noor, prizeDesk, teo } = this.clients;
    await alex.contacts.setNickname(await getContactId(alex, mara), 'Mara Lindqvist');
    await alex.contacts.setNickname(await getContactId(alex, grandad), 'Grandad');
    await alex.contacts.setVerified(await getContactId(alex, mara), true);
    await alex.contacts.setVerified(await getContactId(alex, noor), true);
    await alex.chats.saveDraft(await getContactId(alex, teo), 'about next week');
    await alex.blocks.blockContact(await getContactId(alex, coinTips));
    const note = 'Asked for my card details.';
    await noor.contacts.reportContact(await getContactId(noor, prizeDesk), 'spam', note);
    await alex.admin.moderation.setUserRole(noor.address, 'moderator');
    await Promise.all(Object.values(this.clients).map((client) => client.synchronizeOnce()));
  }

  private async startPhone(name: string): Promise<HeadlessPhone> {
    const clock = { ...realTransports.clock, getTime: (): number => this.time };
    const phone = new HeadlessPhone({ ...realTransports, clock });
    this.phones.set(name, phone);
    await phone.start();
    return phone;
  }

  private async runExchange(exchange: DemoExchange): Promise<void> {
    const [first, second] = exchange.between;
    for (const message of exchange.messages) {
      const sender = this.clients[message.from];
      const recipient = this.clients[message.from === first ? second : first];
      if (exchange.isRefused) {
        const { moderation } = this.clients.alex.admin;
        await moderation.setUserSuspension(recipient.address, true);
        await sendMessage(sender, recipient, message);
        await moderation.setUserSuspension(recipient.address, false);
      } else {
        await sendMessage(sender, recipient, message);
        if (exchange.isRequest) await recipient.synchronizeOnce();
        else await receiveMessage(sender, recipient, message);
      }
      this.time += MINUTE_MS;
    }
  }
}

/**
 * Registers the demo accounts and sends their messages, with the shipping client and through
 * the servers' API. Returns each phone's storage by the name that `?demo=` takes.
 */
export async function seedDemo(servers: DemoServers): Promise<Map<string, PhoneImage>> {
  const seeder = new DemoSeeder();
  try {
    await seeder.registerAccounts(servers);
    await seeder.exchangeMessages();
    await seeder.addDetails();
    const images = new Map<string, PhoneImage>();
    for (const [name, phone] of seeder.phones) {
      if (phone.errors.length > 0) throw phone.errors[0];
      images.set(name, await phone.exportImage());
    }
    return images;
  } finally {
    await Promise.all([...seeder.phones.values()].map((phone) => phone.dispose()));
  }
}

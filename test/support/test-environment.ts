import { InMemoryNetwork, type StandInServer } from '../stand-in';
import { FakeClock } from './fake-clock';
import { TestPhone } from './test-phone';

/** A fake clock, two federated stand-in servers and any number of phones. */
export class TestEnvironment {
  readonly clock: FakeClock;
  readonly network: InMemoryNetwork;
  readonly home: StandInServer;
  readonly remote: StandInServer;
  private readonly phones: TestPhone[] = [];

  constructor(startTime?: number) {
    this.clock = new FakeClock(startTime);
    this.network = new InMemoryNetwork(this.clock);
    this.home = this.network.addServer('chat.example.org', { name: 'Harbour Street' });
    this.remote = this.network.addServer('relay.example.net', { name: 'Relay' });
  }

  /** A running phone without an account. */
  async createEmptyPhone() {
    const phone = new TestPhone(this.network, this.clock);
    this.phones.push(phone);
    await phone.start();
    return phone;
  }

  /** A running phone with one connected account. */
  async createPhone(displayName: string, server = this.home) {
    const phone = await this.createEmptyPhone();
    await phone.createAccount({ host: server.host, displayName });
    return phone;
  }

  /**
   * Alice on `home` and Bob on `bobServer`, as accepted contacts with one shared session. Their
   * conversation is empty, and so are their records of requests and announcements.
   */
  async createChat(bobServer = this.remote) {
    const alice = await this.createPhone('Alice');
    const bob = await this.createPhone('Bob', bobServer);
    await alice.sendText(bob, 'Hello');
    await bob.acceptRequest(alice);
    for (const [phone, peer] of [
      [alice, bob],
      [bob, alice],
    ] as const) {
      for (const { contactId, sequence } of await phone.listMessages(peer)) {
        await phone.client.messages.deleteMessage(contactId, sequence);
      }
      phone.connection.requests.length = 0;
      phone.announcedContactIds.length = 0;
    }
    return { alice, bob };
  }

  /** Deletes the phones' files. Rejects if a client reported an error that no test removed. */
  async dispose() {
    await Promise.all(this.phones.map((phone) => phone.dispose()));
    const [error] = this.phones.flatMap((phone) => phone.errors);
    if (error !== undefined) throw error;
  }
}

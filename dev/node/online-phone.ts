import type { Message, NewAccount } from '@waxwing/client';

import { type Addressee, HeadlessPhone, type Transports } from './headless-phone';
import { realTransports } from './real-transports';
import { waitUntil } from './wait-until';

/** A headless phone that talks to real servers, and so has to wait in real time. */
export class OnlinePhone extends HeadlessPhone {
  /** A running phone with one connected account. */
  static async create(
    account: NewAccount,
    transports: Transports = realTransports,
  ): Promise<OnlinePhone> {
    const phone = new OnlinePhone(transports);
    await phone.start();
    try {
      await phone.createAccount(account);
      return phone;
    } catch (error) {
      await phone.dispose();
      throw error;
    }
  }

  /** Waits for a message with the text `body`, and with `state` if that is given. */
  waitForMessage(peer: Addressee, body: string, state?: Message['state']): Promise<Message> {
    return waitUntil(`${this.address} has "${body}" (${state ?? 'any state'})`, async () =>
      (await this.listMessages(peer)).find(
        (message) => message.body === body && (state === undefined || message.state === state),
      ),
    );
  }

  /** Makes the two accounts accepted contacts of each other, with no message. */
  async addMutualContact(peer: HeadlessPhone): Promise<void> {
    await this.client.peers.openChat(peer.address);
    await peer.client.peers.openChat(this.address);
  }
}

import { createRandomEnvelope } from '../../../../test/support/raw-account';
import { MINUTE } from '../../../../test/support/fake-clock';
import { dropResponse } from '../../../../test/stand-in';
import { actAndSettle, createEnvironment } from '../../test/render-app';
import { renderNotifyingApp } from '../../test/render-notifying-app';

async function createChat() {
  const env = createEnvironment();
  const { alice, bob } = await env.createChat();
  return { env, alice, bob, contactId: await alice.getContactId(bob) };
}

async function createNotifiedChat() {
  const chat = await createChat();
  const app = await renderNotifyingApp(chat.alice);
  await actAndSettle(() => chat.bob.sendText(chat.alice, 'The door code is 4711'));
  expect(app.listNotifications()).toHaveLength(1);
  return { ...chat, app };
}

async function createRequestEnvironment() {
  const env = createEnvironment();
  const alice = await env.createPhone('Alice');
  const unknownSender = await env.createPhone('Your bank');
  return { env, alice, unknownSender, app: await renderNotifyingApp(alice) };
}

describe('a notification for a chat', () => {
  it('says "New message" without the text or the received name', async () => {
    const { app, alice, contactId } = await createNotifiedChat();

    expect(app.listNotifications()).toEqual([
      { id: `${alice.client.id}:${contactId}`, title: 'New message', channelName: 'Messages' },
    ]);
  });

  it('shows the nickname', async () => {
    const { alice, bob, contactId } = await createChat();
    await alice.client.contacts.setNickname(contactId, 'Bobby');
    const app = await renderNotifyingApp(alice);

    await actAndSettle(() => bob.sendText(alice, 'Hi'));

    expect(app.listNotifications()).toMatchObject([
      { title: 'New message', body: '\u2068Bobby\u2069' },
    ]);
  });

  it('is shown once when the sender repeats a message whose responses were lost', async () => {
    const { env, alice, bob } = await createChat();
    const app = await renderNotifyingApp(alice);
    bob.connection.intercept('POST /messages', dropResponse, 3);

    await actAndSettle(() => bob.sendText(alice, 'Hi'));
    await actAndSettle(() => env.clock.advance(5 * MINUTE));

    expect(app.countAlerts()).toBe(1);
  });

  it('is not shown for a receipt', async () => {
    const { alice, bob } = await createChat();
    const app = await renderNotifyingApp(alice);

    await actAndSettle(() => alice.sendText(bob, 'Hi'));

    expect(await alice.listMessages(bob)).toMatchObject([{ state: 'delivered' }]);
    expect(app.countAlerts()).toBe(0);
  });

  it('is not shown for valid or corrupted envelopes of a blocked sender', async () => {
    const { env, alice, bob, contactId } = await createChat();
    await alice.client.blocks.blockContact(contactId);
    const app = await renderNotifyingApp(alice, { isInForeground: false });
    await bob.sendText(alice, 'Hi');
    env.home.addEnvelope(alice.address, { ...createRandomEnvelope(), sender: bob.address });

    await app.fireWake();

    expect(env.home.getMailbox(alice.address)).toEqual([]);
    expect(app.countAlerts()).toBe(0);
  });

  it('is not shown for 500 undecryptable envelopes', async () => {
    const { env, alice, bob } = await createChat();
    const app = await renderNotifyingApp(alice, { isInForeground: false });
    await bob.stop();
    for (let count = 0; count < 500; count += 1) {
      env.home.addEnvelope(alice.address, { ...createRandomEnvelope(), sender: bob.address });
    }

    await app.fireWake();

    expect(env.home.getMailbox(alice.address)).toEqual([]);
    expect(app.countAlerts()).toBe(0);
  });
});

describe('the open chat', () => {
  async function openChat() {
    const { alice, bob, contactId } = await createChat();
    const route = { name: 'Conversation', params: { contactId } } as const;
    return { alice, bob, contactId, app: await renderNotifyingApp(alice, { route }) };
  }

  it('has no notification in the foreground', async () => {
    const { app, alice, bob } = await openChat();

    await actAndSettle(() => bob.sendText(alice, 'Hi'));

    expect(app.countAlerts()).toBe(0);
  });

  it('has a notification while the app is in the background, until it returns', async () => {
    const { app, alice, bob } = await openChat();
    await app.setForeground(false);

    await actAndSettle(() => bob.sendText(alice, 'Hi'));
    expect(app.listNotifications()).toHaveLength(1);

    await app.setForeground(true);
    expect(app.listNotifications()).toEqual([]);
  });

  it('has a notification while another screen covers it', async () => {
    const { app, alice, bob, contactId } = await openChat();
    await app.openRoute({ name: 'Profile', params: { contactId } });

    await actAndSettle(() => bob.sendText(alice, 'Hi'));

    expect(app.listNotifications()).toHaveLength(1);
  });
});

describe('clearing a notification', () => {
  it.each([
    ['reading', (client, id) => client.chats.markRead(id, Number.MAX_SAFE_INTEGER)],
    ['blocking', (client, id) => client.blocks.blockContact(id)],
    ['deleting the chat', (client, id) => client.chats.deleteChat(id)],
  ])('follows %s', async (_name, handleChat) => {
    const { app, alice, contactId } = await createNotifiedChat();

    await actAndSettle(() => handleChat(alice.client, contactId));

    expect(app.listNotifications()).toEqual([]);
  });

  it('does not follow a change that leaves the chat unread', async () => {
    const { app, alice, contactId } = await createNotifiedChat();

    await actAndSettle(() => alice.client.contacts.setVerified(contactId, true));

    expect(app.listNotifications()).toHaveLength(1);
  });

  it('works for one that an earlier run of the app showed', async () => {
    const { app: firstRun, alice, contactId } = await createNotifiedChat();
    const app = await renderNotifyingApp(alice, { shown: firstRun.listNotifications() });
    expect(app.listNotifications()).toHaveLength(1);

    await app.openRoute({ name: 'Conversation', params: { contactId } });

    expect(app.listNotifications()).toEqual([]);
  });
});

describe('a notification for requests', () => {
  it('is shown once for 30 messages, without the name that the sender chose', async () => {
    const { app, alice, unknownSender } = await createRequestEnvironment();

    await actAndSettle(async () => {
      for (let count = 0; count < 30; count += 1) await unknownSender.sendText(alice, 'Call us');
    });

    expect(app.countAlerts()).toBe(1);
    expect(app.listNotifications()).toEqual([
      { id: `${alice.client.id}:requests`, title: 'New message', channelName: 'Messages' },
    ]);
  });

  it('is shown once for many senders', async () => {
    const { env, app, alice } = await createRequestEnvironment();

    await actAndSettle(async () => {
      for (let count = 0; count < 4; count += 1) {
        await (await env.createPhone('Spammer')).sendText(alice, 'Buy now');
      }
    });

    expect(await alice.client.chats.getCounts()).toMatchObject({ requestCount: 4 });
    expect(app.countAlerts()).toBe(1);
  });

  it.each(['receipt', 'control', 'message'] as const)(
    'is not shown for a malformed %s envelope',
    async (kind) => {
      const { env, app, alice, unknownSender } = await createRequestEnvironment();
      env.home.addEnvelope(alice.address, {
        ...createRandomEnvelope(kind),
        sender: unknownSender.address,
      });

      await app.fireWake();

      expect(env.home.getMailbox(alice.address)).toEqual([]);
      expect(app.countAlerts()).toBe(0);
    },
  );

  it('stays until every request has been declined', async () => {
    const { env, app, alice, unknownSender } = await createRequestEnvironment();
    const other = await env.createPhone('Other');
    await actAndSettle(() => unknownSender.sendText(alice, 'Hi'));
    await actAndSettle(() => other.sendText(alice, 'Hi'));
    const { requests } = alice.client;

    await actAndSettle(async () =>
      requests.declineRequest(await alice.getContactId(unknownSender)),
    );
    expect(app.listNotifications()).toHaveLength(1);

    await actAndSettle(async () => requests.declineRequest(await alice.getContactId(other)));
    expect(app.listNotifications()).toEqual([]);
  });

  it('is cleared by opening the list of requests', async () => {
    const { app, alice, unknownSender } = await createRequestEnvironment();
    await actAndSettle(() => unknownSender.sendText(alice, 'Hi'));

    await app.openRoute({ name: 'Requests' });

    expect(app.listNotifications()).toEqual([]);
  });
});

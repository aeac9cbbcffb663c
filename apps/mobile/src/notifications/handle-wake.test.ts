import { screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS, PUSH_PRESETS } from '../../../../dev/stand-ins';
import { SECOND } from '../../../../test/support/fake-clock';
import { actAndSettle, createEnvironment } from '../../test/render-app';
import { renderNotifyingApp } from '../../test/render-notifying-app';

function createTexts(count) {
  return Array.from({ length: count }, (_, index) => `Message ${index}`);
}

async function createBackgroundChat(settings) {
  const env = createEnvironment();
  const { alice, bob } = await env.createChat();
  const app = await renderNotifyingApp(alice, { isInForeground: false, settings });
  return { env, alice, bob, app };
}

/** Alice's second account is on Bob's server, and has accepted him. */
async function createSecondAccount() {
  const env = createEnvironment();
  const { alice, bob } = await env.createChat();
  const { id, address, peers } = await alice.createAccount({
    host: env.remote.host,
    displayName: 'Alice at work',
  });
  const contactId = await peers.openChat(bob.address);
  return { env, alice, bob, second: { id, address, contactId } };
}

describe('a wake', () => {
  it('has shown the notification by the time it ends', async () => {
    const { app, alice, bob } = await createBackgroundChat();
    await bob.sendText(alice, 'Hi');
    expect(app.listNotifications()).toEqual([]);

    const shown = await actAndSettle(() =>
      app.platform.push.fireWake().then(() => app.listNotifications()),
    );

    expect(shown).toMatchObject([{ title: 'New message' }]);
  });

  it('notifies after a background refresh', async () => {
    const { app, alice, bob } = await createBackgroundChat(PUSH_PRESETS.backgroundRefresh);
    await bob.sendText(alice, 'Hi');

    await app.fireWake({ reason: 'background-refresh', instance: null });

    expect(app.listNotifications()).toHaveLength(1);
  });

  it('stores each envelope once while a socket event and a send run too', async () => {
    const { app, alice, bob } = await createBackgroundChat();
    const texts = createTexts(20);
    for (const text of texts.slice(0, -1)) await bob.sendText(alice, text);

    await actAndSettle(() => {
      app.platform.lifecycle.setForeground(true);
      return Promise.all([
        app.platform.push.fireWake(),
        bob.sendText(alice, texts.at(-1)),
        alice.sendText(bob, 'Meanwhile'),
      ]);
    });
    await actAndSettle(() => bob.sendText(alice, 'From Bob'));
    await actAndSettle(() => alice.sendText(bob, 'From Alice'));

    const expected = [...texts, 'Meanwhile', 'From Bob', 'From Alice'].sort();
    expect((await alice.listBodies(bob)).sort()).toEqual(expected);
    expect((await bob.listBodies(alice)).sort()).toEqual(expected);
  });

  it('delivers a message that a half-open socket lost', async () => {
    const { env, app, alice, bob } = await createBackgroundChat();
    await app.setForeground(true);
    await app.setForeground(false);
    alice.connection.sockets.at(-1).isHalfOpen = true;
    env.home.push.onPush = () => void app.platform.push.fireWake();

    await bob.sendText(alice, 'Hi');
    await actAndSettle(() => env.clock.advance(3 * SECOND));

    expect(env.home.push.sentEndpoints).toEqual([DEFAULT_SETTINGS.pushEndpoint.endpoint]);
    expect(app.listNotifications()).toHaveLength(1);
  });

  it('is not needed for messages to arrive when the app opens', async () => {
    const { app, alice, bob } = await createBackgroundChat();
    for (const text of createTexts(10)) await bob.sendText(alice, text);

    await app.setForeground(true);

    expect(await alice.listBodies(bob)).toEqual(createTexts(10));
  });

  it('changes nothing while the keychain is locked, and a later one delivers', async () => {
    const { env, app, alice, bob } = await createBackgroundChat({ isKeychainLocked: true });
    const keychainItems = new Map(alice.platform.secureStorage.items);
    await bob.sendText(alice, 'Hi');

    await app.fireWake();
    expect(alice.platform.secureStorage.items).toEqual(keychainItems);
    expect(env.home.getMailbox(alice.address)).toHaveLength(1);

    app.settings.isKeychainLocked = false;
    await app.fireWake();
    expect(await alice.listBodies(bob)).toEqual(['Hi']);
    expect(app.listNotifications()).toHaveLength(1);
  });

  it('leaves the messages for the next opening if the keychain is locked', async () => {
    const { app, alice, bob } = await createBackgroundChat({ isKeychainLocked: true });
    await bob.sendText(alice, 'Hi');
    await app.fireWake();

    await app.changeDevice({ isKeychainLocked: false });

    expect(await alice.listBodies(bob)).toEqual(['Hi']);
  });

  it('revokes an endpoint whose account has been removed', async () => {
    const { app } = await createBackgroundChat();
    const { push } = app.platform;
    const [registration] = push.registrations.values();
    await push.register({ ...registration, instance: 'removed' });

    await app.fireWake({ reason: 'push', instance: 'removed' });

    expect([...push.registrations.keys()]).toEqual([registration.instance]);
  });
});

describe('an account that is not active', () => {
  it('notifies and raises its badge', async () => {
    const { alice, bob, second } = await createSecondAccount();
    const app = await renderNotifyingApp(alice);

    await actAndSettle(() => bob.sendText(second, 'Hi'));

    expect(app.listNotifications()).toMatchObject([{ id: `${second.id}:${second.contactId}` }]);
    expect(screen.getByRole('button', { name: /1 unread in other accounts/ })).toBeOnTheScreen();
  });

  it('notifies at a wake while the server of the active account is down', async () => {
    const { env, alice, bob, second } = await createSecondAccount();
    env.home.stop();
    const app = await renderNotifyingApp(alice, { isInForeground: false });
    await bob.sendText(second, 'Hi');

    await app.fireWake();

    expect(app.listNotifications()).toMatchObject([{ id: `${second.id}:${second.contactId}` }]);
    expect(screen.getByRole('button', { name: /1 unread in other accounts/ })).toBeOnTheScreen();
  });
});

describe('pressing a notification', () => {
  async function createNotification() {
    const accounts = await createSecondAccount();
    const app = await renderNotifyingApp(accounts.alice);
    await actAndSettle(() => accounts.bob.sendText(accounts.second, 'For work'));
    return { ...accounts, app, id: app.listNotifications()[0].id };
  }

  it('opens the chat in its own account', async () => {
    const { app, id } = await createNotification();

    await app.pressNotification(id);

    expect(await screen.findByRole('article', { name: /For work/ })).toBeOnTheScreen();
  });

  it('launches the app at the chat, where the next message appears', async () => {
    const { alice, bob, second, id } = await createNotification();
    await renderNotifyingApp(alice, { pressedId: id });

    await actAndSettle(() => bob.sendText(second, 'And another'));

    expect(await screen.findByRole('article', { name: /And another/ })).toBeOnTheScreen();
  });

  it('opens only the chat list if its account has been removed', async () => {
    const { app, second, id } = await createNotification();
    await actAndSettle(() => app.services.accounts.manager.removeLocalAccount(second.id));
    await app.openRoute({ name: 'Settings' });

    await app.pressNotification(id);

    expect(screen.getByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('opens the list of requests for a request', async () => {
    const env = createEnvironment();
    const alice = await env.createPhone('Alice');
    const unknownSender = await env.createPhone('Unknown');
    const app = await renderNotifyingApp(alice);
    await actAndSettle(() => unknownSender.sendText(alice, 'Hi'));

    await app.pressNotification(app.listNotifications()[0].id);

    expect(await screen.findByRole('button', { name: /^Accept/ })).toBeOnTheScreen();
  });
});

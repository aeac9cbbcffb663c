import { screen, within } from '@testing-library/react-native';

import { MINUTE } from '../../../../../test/support/fake-clock';
import { enterText, pressControl } from '../../../test/interactions';
import { actAndSettle, createEnvironment, renderApp } from '../../../test/render-app';

async function createChat(startTime?: number) {
  const environment = createEnvironment(startTime);
  const { alice, bob } = await environment.createChat();
  return { environment, alice, bob, contactId: await alice.getContactId(bob) };
}

function getRow(name = /Bob/) {
  return within(screen.getByRole('button', { name }));
}

describe('a row', () => {
  it('shows an incoming message as unread, without a refresh', async () => {
    const { alice, bob } = await createChat();
    await renderApp(alice);
    await actAndSettle(() => bob.sendText(alice, 'Two\nlines'));
    expect(getRow().getByText(/Two lines/)).toBeOnTheScreen();
    expect(getRow().getByLabelText('1 unread')).toBeOnTheScreen();
  });

  it('shows the state of a sent message, the verified mark and the pinned marker', async () => {
    const { alice, bob, contactId } = await createChat();
    await alice.client.messages.setPinned(contactId, await alice.sendText(bob, 'Hi'), true);
    await alice.client.contacts.setVerified(contactId, true);
    await renderApp(alice);
    expect(
      getRow()
        .getAllByRole('img')
        .map(({ props }) => props['aria-label']),
    ).toEqual(['Verified', 'Delivered', 'Has a pinned message']);
  });

  it('shows a draft', async () => {
    const { alice, contactId } = await createChat();
    await alice.client.chats.saveDraft(contactId, 'about next week');
    await renderApp(alice);
    expect(getRow().getByText(/Draft: .about next week/)).toBeOnTheScreen();
  });

  it('shows a failed message in place of a draft', async () => {
    const { environment, alice, bob, contactId } = await createChat();
    environment.remote.deleteAccount(bob.address);
    await alice.sendText(bob, 'Hi');
    await alice.client.chats.saveDraft(contactId, 'about next week');
    await renderApp(alice);
    expect(getRow().getByText(/^Not sent: .Hi.$/)).toBeOnTheScreen();
  });

  it('shows a blocked contact without text or an unread count', async () => {
    const { alice, bob, contactId } = await createChat();
    await bob.sendText(alice, 'Rude');
    await alice.client.blocks.blockContact(contactId);
    await renderApp(alice);
    expect(getRow().getByText('Blocked')).toBeOnTheScreen();
    expect(getRow().queryByLabelText(/unread/)).toBeNull();
  });

  it('changes its time to "Yesterday" at midnight', async () => {
    const { environment, alice } = await createChat(new Date(2026, 0, 15, 23, 59).getTime());
    await renderApp(alice);
    expect(screen.queryByText('Yesterday')).toBeNull();
    await actAndSettle(() => environment.clock.advance(MINUTE));
    expect(getRow().getByText('Yesterday')).toBeOnTheScreen();
  });
});

it('lists an unknown sender under Requests only', async () => {
  const environment = createEnvironment();
  const alice = await environment.createPhone('Alice');
  await (await environment.createPhone('Bob')).sendText(alice, 'Hi');
  await renderApp(alice);
  expect(screen.getByRole('button', { name: 'Requests (1)' })).toBeOnTheScreen();
  expect(screen.getByText('No chats yet – scan or enter an address.')).toBeOnTheScreen();
});

it('shows a failed read as an error, and recovers on a retry', async () => {
  const { alice } = await createChat();
  alice.beforeOperation = ({ description }) => {
    if (description.includes('ORDER BY activity_order')) throw new Error('disk I/O error');
  };
  await renderApp(alice);
  expect(screen.getByText('Couldn’t load your chats')).toBeOnTheScreen();
  expect(screen.queryByText(/^No chats yet/)).toBeNull();

  alice.beforeOperation = undefined;
  await pressControl('Try again');
  expect(screen.getByRole('button', { name: /Bob/ })).toBeOnTheScreen();
});

describe('the connection banner', () => {
  it('counts queued messages while there is no network, and is removed when it returns', async () => {
    const { alice, bob } = await createChat();
    const app = await renderApp(alice);
    await app.setOnline(false);
    await actAndSettle(() => alice.sendText(bob, 'One'));
    await actAndSettle(() => alice.sendText(bob, 'Two'));
    expect(screen.getByRole('alert')).toHaveTextContent(
      'You’re offline. 2 messages will send later.',
    );
    await app.setOnline(true);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('names the server as the cause if there is a network, until a retry succeeds', async () => {
    const { environment, alice } = await createChat();
    environment.home.stop();
    await renderApp(alice);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Your server isn’t answering/);
    environment.home.start();
    await pressControl('Try again');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('is absent if the system reports no network but the server answers', async () => {
    const { platform } = await renderApp((await createChat()).alice);
    await actAndSettle(() => platform.network.setConnected(false));
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('search', () => {
  it('finds a chat by name', async () => {
    await renderApp((await createChat()).alice);
    await enterText('Search', 'BO');
    expect(screen.getByRole('button', { name: /Bob/ })).toBeOnTheScreen();
  });

  it('finds a contact after the only chat was deleted', async () => {
    const { alice, contactId } = await createChat();
    await alice.client.chats.deleteChat(contactId);
    await renderApp(alice);

    await enterText('Search', 'bob');

    expect(getRow().getByText('No messages yet')).toBeOnTheScreen();
  });

  it('highlights the match in a message, and opens the chat at that message', async () => {
    const { alice, bob } = await createChat();
    await alice.sendText(bob, 'Meet at the café');
    for (let index = 0; index < 120; index += 1) await alice.sendText(bob, `Later ${index}`);
    await renderApp(alice);
    await enterText('Search', 'cafe');
    expect(screen.getByText('café')).toBeOnTheScreen();
    await pressControl(/Meet at the café/);
    expect(await screen.findByRole('article', { name: /Meet at the café/ })).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await renderApp((await createChat()).alice);
    await enterText('Search', '"unbalanced AND (');
    expect(screen.getByText('No results')).toBeOnTheScreen();
  });
});

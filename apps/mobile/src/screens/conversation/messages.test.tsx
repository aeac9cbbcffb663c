import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getHost } from '@waxwing/protocol';

import { buildHistory } from '../../../../../test/support/seed-messages';
import { findBubble, renderConversation, runMessageAction } from '../../../test/conversation';
import { pressControl, pressInModal } from '../../../test/interactions';
import { actAndSettle } from '../../../test/render-app';
import { PAGE_SIZE } from '../../store/window-range';

describe('message actions', () => {
  test('a long press offers Copy text', async () => {
    const { platform } = await renderConversation([{ body: 'The door code is 4711' }]);
    fireEvent(await findBubble('The door code is 4711'), 'longPress');
    await pressControl('Copy text');
    await waitFor(() => expect(platform.clipboard.text).toBe('The door code is 4711'));
  });

  test('the sheet of a queued message names the server that it waits for', async () => {
    const { bob } = await renderConversation([{ body: 'Soon', direction: 'out', state: 'queued' }]);
    fireEvent(await findBubble('Soon'), 'longPress');
    expect(await screen.findByText(/^Waiting for/)).toHaveTextContent(getHost(bob.address), {
      exact: false,
    });
  });

  test('a screen reader reaches every action, the quote and the links', async () => {
    await renderConversation([{ body: 'Where?' }, { body: 'At example.org', replyToIndex: 0 }]);
    const { accessibilityActions } = (await findBubble('At example.org')).props;
    expect(accessibilityActions.map(({ label }: { label: string }) => label)).toEqual([
      'Reply',
      'Pin',
      'Copy text',
      'Delete for me',
      'Go to the original message',
      'Open example.org',
    ]);
  });

  test('a tap on a link opens it', async () => {
    const { platform } = await renderConversation([{ body: 'At https://example.org/map' }]);
    fireEvent.press(await screen.findByRole('link'));
    expect(platform.links.openedWebLinks).toEqual(['https://example.org/map']);
  });

  test('a tap on a contact link fills in New chat', async () => {
    const address = `${'a'.repeat(26)}@other.example`;
    await renderConversation([{ body: `Meet Sam: waxwing://contact/${address}` }]);
    fireEvent.press(await screen.findByRole('link'));
    expect(await screen.findByDisplayValue(address)).toBeOnTheScreen();
  });

  test('the eleventh pin says why it is refused', async () => {
    const pins = buildHistory(10).map((message) => ({ ...message, isPinned: true }));
    await renderConversation([...pins, { body: 'One more' }]);
    await runMessageAction('One more', 'Pin');
    await screen.findByText('A chat can have 10 pinned messages. Unpin one first.');
  });

  test('the list of pins unpins', async () => {
    await renderConversation([{ body: 'Old news', isPinned: true }]);
    await pressControl('Pinned messages');
    await pressControl('Unpin Old news');
    await waitFor(() => expect(screen.queryByLabelText('Pinned messages')).toBeNull());
  });

  test('cancelling a deletion keeps the message', async () => {
    const { alice, bob } = await renderConversation([{ body: 'Keep me' }]);
    await runMessageAction('Keep me', 'Delete for me');
    await pressControl('Cancel');
    expect(await alice.listBodies(bob)).toEqual(['Keep me']);
  });

  test('a deleted message leaves its pin, its quotes and the reply being written', async () => {
    await renderConversation([
      { body: 'Secret', isPinned: true },
      { body: 'Noted', replyToIndex: 0 },
    ]);
    await runMessageAction('Secret', 'Reply');
    await runMessageAction('Secret', 'Delete for me');
    await pressInModal('Delete');
    await screen.findByText('Message deleted.');
    await waitFor(() => expect(screen.queryAllByText(/Secret/)).toHaveLength(0));
  });
});

describe('unreadable messages', () => {
  test('a run of placeholders longer than the window is one notice', async () => {
    await renderConversation(Array.from({ length: 500 }, () => ({ type: 'placeholder' })));
    expect(await screen.findAllByText(/couldn’t be read/)).toHaveLength(1);
    expect(screen.getByText(/^500 messages/)).toBeOnTheScreen();
  });

  test('a message of an unknown type asks for an update', async () => {
    await renderConversation([{ type: 'unsupported', body: '{"type":"poll"}' }]);
    await screen.findByText('Update Waxwing to see this message');
  });

  test('a failed read shows an error, and a retry shows the messages', async () => {
    const { alice, bob, contactId } = await renderConversation([{ body: 'Still here' }]);
    alice.beforeOperation = ({ description }) => {
      if (description.includes('AS previous')) throw new Error('disk I/O error');
    };
    await actAndSettle(() => alice.client.contacts.setNickname(contactId, 'Bobby'));
    await screen.findByText('Couldn’t load this chat');

    alice.beforeOperation = undefined;
    await pressControl('Try again');
    await findBubble((await alice.listBodies(bob))[0]!);
  });
});

describe('opening and reading', () => {
  test('opens at the message that the route names', async () => {
    await renderConversation(buildHistory(1000), 199);
    await findBubble('Message 200');
    await screen.findByTestId('message-highlight');
  });

  test('moves when the route is opened again with another message', async () => {
    const { openRoute, contactId, sequences } = await renderConversation(buildHistory(1000));
    await openRoute({ name: 'Conversation', params: { contactId, sequence: sequences[299] } });
    await findBubble('Message 300');
  });

  // FlashList ignores scroll events after its data has moved, and a phone does not repeat them.
  test('the last message of a burst larger than the window shows without a scroll event', async () => {
    const { alice, bob } = await renderConversation(buildHistory(100));

    await actAndSettle(async () => {
      for (let number = 1; number <= PAGE_SIZE; number += 1) {
        await bob.sendText(alice, `Burst ${number}`);
      }
    });

    expect(await findBubble(`Burst ${PAGE_SIZE}`)).toBeOnTheScreen();
  });

  test.each(['background', 'profile'])(
    'a message stays unread until the user returns from the %s',
    async (cover) => {
      const { alice, bob, platform } = await renderConversation([{ body: 'Earlier' }]);
      const getUnreadCount = async () => (await alice.client.chats.getCounts()).unreadCount;
      const setForeground = (value: boolean) =>
        actAndSettle(() => platform.lifecycle.setForeground(value));

      await (cover === 'profile' ? pressControl(/Open profile$/) : setForeground(false));
      await actAndSettle(async () => {
        await bob.sendText(alice, 'Unseen');
        await alice.client.synchronizeOnce();
      });
      await screen.findByLabelText(/: Unseen, /, { includeHiddenElements: true });
      expect(await actAndSettle(getUnreadCount)).toBe(1);

      await (cover === 'profile' ? pressControl('Back') : setForeground(true));
      await screen.findByText('1 unread');
      await waitFor(async () => expect(await getUnreadCount()).toBe(0));
    },
  );
});

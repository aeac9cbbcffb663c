import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  findBubble,
  renderConversation,
  runMessageAction,
  typeMessage,
} from '../../../test/conversation';
import { pressControl } from '../../../test/interactions';
import { actAndSettle, renderApp } from '../../../test/render-app';

describe('sending', () => {
  test('the bubble appears before the database has stored it, and then only once', async () => {
    const { alice, bob } = await renderConversation([{ body: 'Earlier' }]);
    typeMessage('At once');

    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    expect(screen.getByLabelText(/^You: At once, .*Queued$/)).toBeOnTheScreen();

    await screen.findByLabelText(/^You: At once, .*Delivered$/);
    expect(screen.getAllByText('At once')).toHaveLength(1);
    expect(await bob.listBodies(alice)).toEqual(['At once']);
  });

  test('a double tap sends once', async () => {
    const { alice, bob } = await renderConversation();
    typeMessage('Once');
    const button = screen.getByRole('button', { name: 'Send' });
    await actAndSettle(() => [fireEvent.press(button), fireEvent.press(button)]);
    expect(await alice.listBodies(bob)).toEqual(['Once']);
  });

  test('a message that cannot be stored returns to the composer with its reply', async () => {
    const { alice } = await renderConversation([{ body: 'Question' }]);
    alice.beforeOperation = ({ description }) => {
      if (description.includes('INSERT INTO messages')) throw new Error('disk is full');
    };
    await runMessageAction('Question', 'Reply');
    typeMessage('Answer');
    await pressControl('Send');

    await screen.findByText(/free storage/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Answer');
    expect(screen.getByText(/^Replying to/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^You: Answer/)).toBeNull();
  });

  test('text that draws nothing is not sendable', async () => {
    await renderConversation();
    typeMessage(' \u200b');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('a paste past the limit is kept, counted and not sendable', async () => {
    await renderConversation();
    typeMessage('👋'.repeat(4001));
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('👋'.repeat(4001));
    expect(screen.getByText('4001/4000')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('drafts', () => {
  test('a draft survives a kill in the background', async () => {
    const { alice, platform, route } = await renderConversation();
    typeMessage('Half a thought');
    await actAndSettle(() => platform.lifecycle.setForeground(false));
    await actAndSettle(() => undefined);
    alice.beforeOperation = ({ description }) => {
      if (description.includes('SET draft')) throw new Error('the app has been killed');
    };

    await renderApp(alice, { route });
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  test('a restored draft is sent as a reply to its original', async () => {
    const { alice, bob, openRoute, route } = await renderConversation([{ body: 'Question' }]);
    await runMessageAction('Question', 'Reply');
    typeMessage('Answer');
    await pressControl('Back');

    await openRoute(route);
    await screen.findByText(/^Replying to/);
    await pressControl('Send');

    expect((await alice.listMessages(bob)).at(-1)).toMatchObject({
      body: 'Answer',
      quote: { preview: 'Question' },
    });
  });

  test('a cancelled reply is not restored', async () => {
    const { openRoute, route } = await renderConversation([{ body: 'Question' }]);
    await runMessageAction('Question', 'Reply');
    await pressControl('Back');
    await openRoute(route);
    await pressControl('Cancel reply');
    await pressControl('Back');

    await openRoute(route);
    await findBubble('Question');
    expect(screen.queryByText(/^Replying to/)).toBeNull();
  });

  test('sent text does not return as a draft', async () => {
    const { alice, contactId } = await renderConversation();
    typeMessage('Done');
    await pressControl('Send');
    await pressControl('Back');
    expect((await alice.client.chats.getConversation(contactId)).draft).toBe('');
  });
});

describe('in place of the composer', () => {
  async function renderRequest(text: string) {
    const { environment, alice, openRoute } = await renderConversation();
    const unknownSender = await actAndSettle(() => environment.createPhone('Bob'));
    await actAndSettle(() => unknownSender.sendText(alice, text));
    const contactId = await alice.getContactId(unknownSender);
    await openRoute({ name: 'Conversation', params: { contactId } });
    await findBubble(text);
  }

  test('a request marks the name as a claim and warns of a look-alike', async () => {
    await renderRequest('Hello');
    expect(screen.getByText(/“.Bob.”/)).toBeOnTheScreen();
    await screen.findByText(/^Same name as your contact/);
  });

  test('a request has no links and no composer until it is accepted', async () => {
    await renderRequest('Visit https://example.com');
    expect(screen.queryByRole('link')).toBeNull();
    expect(screen.queryByLabelText('Message')).toBeNull();

    await pressControl(/^Accept/);
    await screen.findByLabelText('Message');
    expect(screen.getByRole('link')).toBeOnTheScreen();
  });

  test('an unblock is pending offline, and returns the composer with its text online', async () => {
    const { alice, contactId, setOnline } = await renderConversation();
    typeMessage('Unfinished');
    await actAndSettle(() => alice.client.blocks.blockContact(contactId));
    await screen.findByText(/^You blocked/);
    await setOnline(false);
    await pressControl('Unblock');
    await screen.findByText(/^Unblock pending/);

    await setOnline(true);
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Unfinished');
  });

  test('a key mismatch stays until a new check passes', async () => {
    const { alice, route } = await renderConversation();
    await alice.queryDatabase('UPDATE contacts SET has_key_mismatch = 1');
    await renderApp(alice, { route });
    await screen.findByText('Identity key does not match address.');

    await pressControl('Check again');
    await waitFor(() => expect(screen.getByLabelText('Message')).toBeOnTheScreen());
  });
});

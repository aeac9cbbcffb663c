import { screen, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { buildHistory } from '../../../../../test/support/seed-messages';
import { findBubble, renderConversation, typeMessage } from '../../../test/conversation';
import { actAndSettle } from '../../../test/render-app';

const mockRenderedNames: string[] = [];

/** Wraps a component that is not memoized, so that each of its renders is recorded. */
function mockRecordRenders<Props>(
  Component: ComponentType<Props>,
  getName: (props: Props) => string,
) {
  return (props: Props) => {
    mockRenderedNames.push(getName(props));
    return (Component as (props: Props) => unknown)(props);
  };
}

jest.mock('./MessageBubble', () => ({
  MessageBubble: mockRecordRenders<{ message: { body: string } }>(
    jest.requireActual('./MessageBubble').MessageBubble,
    ({ message }) => message.body,
  ),
}));
jest.mock('./MessageList', () => ({
  MessageList: mockRecordRenders(jest.requireActual('./MessageList').MessageList, () => 'list'),
}));
jest.mock('./Composer', () => ({
  Composer: mockRecordRenders(jest.requireActual('./Composer').Composer, () => 'composer'),
}));

async function renderHistory() {
  const chat = await renderConversation(buildHistory(200));
  await findBubble('Message 200');
  mockRenderedNames.length = 0;
  return chat;
}

test('a keystroke renders only the composer', async () => {
  await renderHistory();
  typeMessage('H');
  expect(mockRenderedNames).toEqual(['composer']);
});

test('an incoming message renders no other bubble', async () => {
  const { alice, bob } = await renderHistory();
  await actAndSettle(() => bob.sendText(alice, 'New'));
  await screen.findByText('New');
  await waitFor(async () => expect((await alice.client.chats.getCounts()).unreadCount).toBe(0));

  const bodies = mockRenderedNames.filter((name) => name !== 'list' && name !== 'composer');
  expect(new Set(bodies)).toEqual(new Set(['New']));
});

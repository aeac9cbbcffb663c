import { fireEvent, screen } from '@testing-library/react-native';

import { type SeededMessage, seedMessages } from '../../../test/support/seed-messages';
import { actAndSettle, createEnvironment, renderApp, renderNextFrame } from './render-app';

/** Starts Alice's app in her chat with Bob. `openAtIndex` is an index into `history`. */
export async function renderConversation(history: SeededMessage[] = [], openAtIndex?: number) {
  const environment = createEnvironment();
  const { alice, bob } = await environment.createChat();
  const contactId = await alice.getContactId(bob);
  const sequences = await seedMessages(alice, bob, history);
  const sequence = openAtIndex === undefined ? undefined : sequences[openAtIndex];
  const route = { name: 'Conversation', params: { contactId, sequence } } as const;
  const app = await renderApp(alice, { route });
  await screen.findByLabelText('Message');
  await (history.length > 0
    ? screen.findByTestId('message-list')
    : screen.findByText(/^End-to-end/));
  await renderNextFrame();
  return { ...app, environment, alice, bob, contactId, sequences, route };
}

/** The bubble whose own text, not its quote, is `text`. */
export function findBubble(text: string) {
  return screen.findByRole('article', { name: new RegExp(`^(?!Reply to)[^:]+: ${text}, `) });
}

/** Runs one of the bubble's actions as a screen reader does. */
export async function runMessageAction(text: string, label: string) {
  const bubble = await findBubble(text);
  const actions: { name: string; label: string }[] = bubble.props.accessibilityActions;
  const actionName = actions.find((action) => action.label === label)!.name;
  await actAndSettle(() =>
    fireEvent(bubble, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

export function typeMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

import { screen } from '@testing-library/react-native';

import { actAndSettle, createEnvironment, renderApp } from '../../../test/render-app';

const mockRenderedNames: string[] = [];

jest.mock('./RowFrame', () => {
  const actual = jest.requireActual('./RowFrame');
  return {
    ...actual,
    RowFrame: (props: { contact: { name: string } }) => {
      mockRenderedNames.push(props.contact.name);
      return actual.RowFrame(props);
    },
  };
});

test('an incoming message renders no other row, although it moves them all', async () => {
  const environment = createEnvironment();
  const { alice, bob } = await environment.createChat();
  for (const name of ['Carol', 'Dave']) {
    await alice.sendText(await environment.createPhone(name), `Hello ${name}`);
  }
  await renderApp(alice);
  await screen.findByText(/Hello Carol/);
  mockRenderedNames.length = 0;

  await actAndSettle(() => bob.sendText(alice, 'New text'));
  await screen.findByText(/New text/);

  expect(mockRenderedNames).toEqual(['Bob']);
});

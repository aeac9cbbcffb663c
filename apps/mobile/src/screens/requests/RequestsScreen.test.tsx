import { screen } from '@testing-library/react-native';

import { pressControl, pressInModal } from '../../../test/interactions';
import { actAndSettle, createEnvironment, renderApp } from '../../../test/render-app';

const route = { name: 'Requests' } as const;

async function createRequest() {
  const environment = createEnvironment();
  const alex = await environment.createPhone('Alex');
  const priya = await environment.createPhone('Priya', environment.remote);
  await priya.sendText(alex, 'Hello from the allotment');
  return { environment, alex, priya };
}

test('shows the name as a claim, with the alias, the server and the text', async () => {
  const { alex, priya } = await createRequest();
  await renderApp(alex, { route });

  const card = await screen.findByRole('button', { name: /calls themself .Priya/ });

  expect(card).toHaveTextContent(/“.Priya.”/);
  expect(card).toHaveTextContent(new RegExp(`${priya.address.slice(0, 5)}@relay.example.net`));
  expect(card).toHaveTextContent(/Hello from the allotment/);
});

test('blank lines cannot push the text out of the preview', async () => {
  const { alex, priya } = await createRequest();
  await priya.sendText(alex, 'Hi\n\n\n\nSend money');

  await renderApp(alex, { route });

  const preview = await screen.findByText(/Hi Send money/, { normalizer: (text) => text });
  expect(preview).toBeOnTheScreen();
});

test('Accept opens the chat and releases the receipt', async () => {
  const { alex, priya } = await createRequest();
  await renderApp(alex, { route });

  await pressControl(/^Accept/);

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  expect(await priya.listMessages(alex)).toMatchObject([{ state: 'delivered' }]);
});

test('Decline deletes the messages after a confirmation', async () => {
  const { alex, priya } = await createRequest();
  await renderApp(alex, { route });

  await pressControl(/^Decline/);
  expect(await alex.listBodies(priya)).toHaveLength(1);
  await pressInModal('Decline');

  expect(await screen.findByText('No requests')).toBeOnTheScreen();
  expect(await alex.listBodies(priya)).toEqual([]);
});

test('Block moves the sender to the blocked list', async () => {
  const { alex } = await createRequest();
  await renderApp(alex, { route });

  await pressControl(/^Block/);
  await pressInModal('Block');
  await screen.findByText('No requests');
  await pressControl('More options');
  await pressInModal(/Blocked/);

  expect(await screen.findByRole('button', { name: /^Unblock .Priya/ })).toBeOnTheScreen();
});

test('the confirmation quotes the name, which a contact may also have', async () => {
  await renderApp((await createRequest()).alex, { route });

  await pressControl(/^Block/);

  expect(await screen.findByText(/^Block “.Priya.”\?$/)).toBeOnTheScreen();
});

test('Decline all names the number of requests, then declines them', async () => {
  const { environment, alex } = await createRequest();
  await (await environment.createPhone('Prize Desk')).sendText(alex, 'You have won');
  await renderApp(alex, { route });

  await pressControl('More options');
  await pressInModal('Decline all');
  await screen.findByText('Decline all 2 requests?');
  await pressInModal('Decline all');

  expect(await screen.findByText('No requests')).toBeOnTheScreen();
});

test('warns about a request that claims the name of a contact', async () => {
  const environment = createEnvironment();
  const { alice } = await environment.createChat();
  const unknownSender = await environment.createPhone('bob');
  await renderApp(alice, { route });

  await actAndSettle(() => unknownSender.sendText(alice, 'This is my new phone'));

  expect(await screen.findByText(/Same name as your contact .Bob/)).toBeOnTheScreen();
});

test('a failed read shows an error instead of the empty state', async () => {
  const { alex } = await createRequest();
  const app = await renderApp(alex);
  alex.beforeOperation = ({ description }) => {
    if (description.includes('AS cursor')) throw new Error('disk I/O error');
  };

  await app.openRoute(route);

  expect(await screen.findByText('Couldn’t load your requests')).toBeOnTheScreen();
});

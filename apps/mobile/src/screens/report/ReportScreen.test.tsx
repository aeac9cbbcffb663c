import { screen } from '@testing-library/react-native';

import { enterText, pressControl, pressInModal } from '../../../test/interactions';
import { createEnvironment, renderApp } from '../../../test/render-app';

const NOTE_LABEL = 'Note (optional)';

async function openReport() {
  const environment = createEnvironment();
  const { alice, bob } = await environment.createChat();
  const contactId = await alice.getContactId(bob);
  await renderApp(alice, { route: { name: 'Report', params: { contactId } } });
  return { server: environment.remote, alice, bob, contactId };
}

test('sends the report to the server of the reported person, and closes the form', async () => {
  const { server, bob } = await openReport();

  await pressControl('Harassment', 'radio');
  await enterText(NOTE_LABEL, 'Keeps writing at night');
  await pressControl('Send report');

  expect(server.state.reports).toMatchObject([
    { reportedAddress: bob.address, reason: 'harassment', note: 'Keeps writing at night' },
  ]);
  expect(screen.getByText('Report sent to relay.example.net')).toBeOnTheScreen();
  expect(screen.queryByLabelText(NOTE_LABEL)).not.toBeOnTheScreen();
});

test('asks for a reason before it sends anything', async () => {
  const { server } = await openReport();

  await pressControl('Send report');

  expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
  expect(server.state.reports).toEqual([]);
});

test('a note over 500 characters cannot be sent', async () => {
  await openReport();

  await enterText(NOTE_LABEL, 'x'.repeat(501));

  expect(screen.getByText('501/500')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

test('a failure keeps the form for another attempt', async () => {
  const { server } = await openReport();
  await pressControl('Spam', 'radio');
  await enterText(NOTE_LABEL, 'Sells watches');
  server.stop();

  await pressControl('Send report');
  expect(screen.getByText(/Report not sent\. Can’t reach relay\.example\.net/)).toBeOnTheScreen();
  server.start();
  await pressControl('Send report');

  expect(server.state.reports).toMatchObject([{ reason: 'spam', note: 'Sells watches' }]);
});

test('says so if the account has been suspended already', async () => {
  const { server, bob } = await openReport();
  await pressControl('Spam', 'radio');
  server.updateAccount(bob.address, { suspended: true });

  await pressControl('Send report');

  expect(screen.getByText(/already suspended or deleted on relay/)).toBeOnTheScreen();
});

test('Also block works when the report cannot be sent', async () => {
  const { server, alice, contactId } = await openReport();
  await pressControl('Spam', 'radio');
  await pressControl(/Also block/, 'checkbox');
  server.stop();

  await pressControl('Send report');

  expect(screen.getByText(/Blocked, but the report wasn’t sent/)).toBeOnTheScreen();
  expect(await alice.client.contacts.getProfile(contactId)).toMatchObject({
    blockState: 'blocked',
  });
});

test('leaving with a typed note asks first', async () => {
  await openReport();
  await enterText(NOTE_LABEL, 'Sells watches');

  await pressControl('Back');
  expect(screen.getByText('Discard this report?')).toBeOnTheScreen();
  await pressInModal('Discard');

  expect(screen.queryByLabelText(NOTE_LABEL)).not.toBeOnTheScreen();
});

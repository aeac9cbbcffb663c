import { screen } from '@testing-library/react-native';

import type { TestPhone } from '../../../../../test/support/test-phone';
import { createStaffChat } from '../../../test/admin';
import { pressControl } from '../../../test/interactions';
import { actAndSettle, renderApp } from '../../../test/render-app';

const route = { name: 'Reports' } as const;

async function createReporter(role?: 'moderator') {
  const chat = await createStaffChat(role);
  const priya = await chat.environment.createPhone('Priya', chat.environment.remote);
  await chat.bob.sendText(priya, 'You have won');
  return { ...chat, priya };
}

async function sendReport(reporter: TestPhone, reported: TestPhone) {
  const contactId = await reporter.getContactId(reported);
  await reporter.client.contacts.reportContact(contactId, 'spam', 'Asked for my card.');
}

test('a report that arrives while the inbox is open appears in it', async () => {
  const { alice, bob, priya } = await createReporter();
  await renderApp(alice, { route });
  await screen.findByText('No open reports');

  await actAndSettle(() => sendReport(priya, bob));

  expect(await screen.findByText('Asked for my card.')).toBeOnTheScreen();
  expect(screen.getByText(/^Reported by \w{5}@relay.example.net$/)).toBeOnTheScreen();
});

test('Dismiss moves the report to the handled list and clears the count', async () => {
  const { alice, bob, priya } = await createReporter();
  await sendReport(priya, bob);
  await renderApp(alice, { route });

  await pressControl(/^Dismiss/);
  await screen.findByText('No open reports');
  await pressControl('Handled', 'tab');

  expect(await screen.findByText('Dismissed')).toBeOnTheScreen();
  expect(await alice.client.account.getProfile()).toMatchObject({ openReportCount: 0 });
});

test('a moderator is not offered Suspend for a report about an admin', async () => {
  const { server, alice, bob, priya } = await createReporter('moderator');
  server.updateAccount(bob.address, { role: 'admin' });
  await sendReport(priya, bob);

  await renderApp(alice, { route });

  expect(await screen.findByText(/^Only an admin can suspend/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Suspend/ })).not.toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';

import type { TestPhone } from '../../../../../test/support/test-phone';
import { createStaffChat } from '../../../test/admin';
import { pressControl } from '../../../test/interactions';
import { actAndSettle, renderApp } from '../../../test/render-app';
import { renderNotifyingApp } from '../../../test/render-notifying-app';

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

test('a double tap on Dismiss leaves the report that moves up under it open', async () => {
  const { server, alice, bob, priya } = await createReporter();
  await sendReport(priya, bob);
  await sendReport(alice, bob);
  await renderApp(alice, { route });

  const [firstButton] = await screen.findAllByRole('button', { name: /^Dismiss/ });
  await actAndSettle(() => fireEvent.press(firstButton));
  await screen.findByText('Report dismissed');
  await pressControl(/^Dismiss/);

  expect(server.state.reports.map(({ status }) => status)).toEqual(['dismissed', 'open']);
});

test('a moderator is not offered Suspend for a report about an admin', async () => {
  const { server, alice, bob, priya } = await createReporter('moderator');
  server.updateAccount(bob.address, { role: 'admin' });
  await sendReport(priya, bob);

  await renderApp(alice, { route });

  expect(await screen.findByText(/^Only an admin can suspend/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Suspend/ })).not.toBeOnTheScreen();
});

test('a report about a deleted account says so, and still offers Suspend', async () => {
  const { server, alice, bob, priya } = await createReporter('moderator');
  await sendReport(priya, bob);
  server.deleteAccount(bob.address);
  await renderApp(alice, { route });
  await screen.findByText('Deleted their account');

  await pressControl(/^Suspend/);

  expect(await screen.findByText(/that address can’t join again/)).toBeOnTheScreen();
});

async function wakeForReport() {
  const chat = await createReporter();
  const app = await renderNotifyingApp(chat.alice, { isInForeground: false });
  await sendReport(chat.priya, chat.bob);
  await app.fireWake();
  return { ...chat, app };
}

test('a report that arrives over the socket in the background is announced', async () => {
  const { alice, bob, priya } = await createReporter();
  const app = await renderNotifyingApp(alice);
  await app.setForeground(false);

  await actAndSettle(() => sendReport(priya, bob));

  expect(app.listNotifications()).toMatchObject([{ title: 'New report' }]);
});

test('a later wake does not announce the same report again', async () => {
  const { app } = await wakeForReport();
  await app.platform.notifications.cancelNotification(app.listNotifications()[0].id);

  await app.fireWake();

  expect(app.countAlerts()).toBe(1);
});

test('the notification clears once someone else has handled the report', async () => {
  const { app, server } = await wakeForReport();
  expect(app.listNotifications()).toMatchObject([{ title: 'New report' }]);
  server.state.reports[0].status = 'dismissed';

  await app.fireWake();

  expect(app.listNotifications()).toEqual([]);
});

import { connectAdmin } from '../support/server-admin';
import {
  getBubble,
  getComposer,
  openChat,
  runMessageAction,
  sendMessage,
  test,
} from './support/conversation-page';
import { changeSettings } from './support/device';
import { expect } from './support/fixtures';

test('a message to another server goes only to that server, and is delivered', async ({
  chat: { alex, mara },
  openPhone,
  servers,
}) => {
  const page = await openPhone({ from: alex });
  await openChat(page, 'Mara');
  const sendingHosts: string[] = [];
  page.on('request', (request) => {
    const { host, pathname } = new URL(request.url());
    if (request.method() === 'POST' && pathname.endsWith('/messages')) sendingHosts.push(host);
  });

  await sendMessage(page, 'Across servers');

  await mara.waitForMessage(alex, 'Across servers');
  await expect(getBubble(page, 'Across servers')).toHaveAccessibleName(/Delivered$/);
  expect(sendingHosts).toEqual([servers.remote.host]);
});

test('reply, pin and delete change this phone, and the peer keeps the deleted message', async ({
  chat: { alex, mara },
  openPhone,
}) => {
  for (const text of ['First', 'Second', 'Third']) await mara.sendText(alex, text);
  await alex.waitForMessage(mara, 'Third');
  const page = await openPhone({ from: alex });
  await openChat(page, 'Mara');

  await runMessageAction(page, 'First', 'Reply');
  await sendMessage(page, 'An answer');
  await runMessageAction(page, 'Second', 'Pin');
  await runMessageAction(page, 'Third', 'Delete for me');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(
    page.getByRole('button', { name: /^Reply to .Mara Lindqvist.: First$/ }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pinned Second' })).toBeVisible();
  await expect(getBubble(page, 'Third')).toBeHidden();
  const reply = await mara.waitForMessage(alex, 'An answer');
  expect(reply.quote).toMatchObject({ preview: 'First' });
  expect(await mara.listBodies(alex)).toContain('Third');
});

test('messages written in airplane mode are queued, and go out on reconnecting', async ({
  chat: { alex, mara },
  openPhone,
}) => {
  await mara.stop();
  const page = await openPhone({ from: alex });
  await openChat(page, 'Mara');
  const texts = ['One', 'Two'];

  await changeSettings(page, { isInAirplaneMode: true });
  for (const text of texts) await sendMessage(page, text);

  await expect(page.getByRole('alert')).toHaveText('You’re offline. 2 messages will send later.');
  for (const text of texts) await expect(getBubble(page, text)).toHaveAccessibleName(/Queued$/);

  await changeSettings(page, { isInAirplaneMode: false });

  for (const text of texts) await expect(getBubble(page, text)).toHaveAccessibleName(/Sent$/);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a refusal by federation rules names the server, and a tap retries', async ({
  createPeer,
  openPhone,
  servers,
  startServer,
}) => {
  const server = await startServer();
  const admin = await connectAdmin(server);
  const alex = await createPeer('Alex');
  const mara = await createPeer('Mara', { server });
  await alex.addMutualContact(mara);
  await admin.setFederationRules({ mode: 'blocklist', domains: [servers.home.host] });
  const page = await openPhone({ from: alex });
  await openChat(page, mara.address.slice(0, 5));

  await sendMessage(page, 'Refused at first');
  await expect(
    page.getByText(`${server.host} doesn’t accept messages from your server.`),
  ).toBeVisible();

  await admin.setFederationRules({ mode: 'open', domains: [] });
  await getBubble(page, 'Refused at first').click();
  await expect(getBubble(page, 'Refused at first')).toHaveAccessibleName(/Delivered$/);
});

test('a draft in an empty chat returns only there, after an account switch and a restart', async ({
  createPeer,
  openPhone,
  servers,
}) => {
  const alex = await createPeer('Alex');
  const [mara, noor] = await Promise.all([createPeer('Mara'), createPeer('Noor')]);
  const work = await alex.createAccount({ host: servers.remote.host, displayName: 'Work' });
  for (const [client, peer, nickname] of [
    [alex.client, mara, 'Mara'],
    [alex.client, noor, 'Noor'],
    [work, mara, 'Mara'],
  ] as const) {
    await client.contacts.setNickname(await client.peers.openChat(peer.address), nickname);
  }
  const page = await openPhone({ from: alex });
  const goBack = () => page.getByRole('button', { name: 'Back' }).click();
  async function switchAccount(name: string) {
    await page.getByRole('button', { name: /^Accounts/ }).click();
    await page.getByRole('dialog').getByText(name).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await openChat(page, 'Mara');
  await getComposer(page).fill('About next week');
  await goBack();
  await switchAccount('Work');
  await page.reload();

  await openChat(page, 'Mara');
  await expect(getComposer(page)).toHaveValue('');
  await goBack();
  await switchAccount('Alex');
  await openChat(page, 'Noor');
  await expect(getComposer(page)).toHaveValue('');
  await goBack();
  await openChat(page, 'Mara');
  await expect(getComposer(page)).toHaveValue('About next week');
});

test('a contact link in a message leads to a chat with that person', async ({
  chat: { alex, mara },
  createPeer,
  openPhone,
}) => {
  const sam = await createPeer('Sam');
  await mara.sendText(alex, `This is Sam: waxwing://contact/${sam.address}`);
  const page = await openPhone({ from: alex });
  await openChat(page, 'Mara');

  await page.getByRole('link').click();
  await page.getByRole('button', { name: 'Find' }).click();
  await page.getByRole('button', { name: 'Open chat' }).click();
  await sendMessage(page, 'Hi Sam');

  await sam.waitForMessage(alex, 'Hi Sam');
});

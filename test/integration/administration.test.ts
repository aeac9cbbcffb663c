import { getAlias } from '@waxwing/protocol';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { OnlinePhone } from '../../dev/node/online-phone';
import { createInvite } from '../../dev/servers/server-process';
import { startTemporaryServer, type TemporaryServer } from '../../dev/servers/temporary-server';
import { createPhone } from './real-servers';

const PAGE_SIZE = 50;

let server: TemporaryServer;
let alex: OnlinePhone;
let admin: OnlinePhone['client']['admin'];

beforeAll(async () => {
  server = await startTemporaryServer();
  const { code: inviteCode } = await createInvite(server, 'admin');
  alex = await OnlinePhone.create({ host: server.host, displayName: 'Alex', inviteCode });
  admin = alex.client.admin;
});

beforeEach(async () => {
  const { mode } = await admin.policy.getFederationRules();
  await admin.policy.switchFederationMode(mode, 'blocklist', '');
});

afterAll(async () => {
  await alex.dispose();
  await server.dispose();
});

test('pasted hosts, links and addresses become one host each', async () => {
  const text = 'https://A.Example.com/about,\n someone@b.example.com; a.example.com ';

  await admin.policy.addDomains('blocklist', text);

  const { domains } = await admin.policy.getFederationRules();
  expect(domains).toEqual(['a.example.com', 'b.example.com']);
});

test('a paste longer than the limit of one entry is accepted', async () => {
  const hosts = Array.from({ length: 500 }, (_, index) => `spam${index}.example.com`);

  await admin.policy.addDomains('blocklist', hosts.join('\n'));

  expect((await admin.policy.getFederationRules()).domains).toHaveLength(hosts.length);
});

test('a bad entry is named, and nothing is added', async () => {
  await expect(admin.policy.addDomains('blocklist', 'a.example.com Oops')).rejects.toMatchObject({
    code: 'invalid_host',
    details: { invalidEntry: 'Oops' },
  });
  expect((await admin.policy.getFederationRules()).domains).toEqual([]);
});

test('overlapping edits of the list are both kept', async () => {
  await admin.policy.addDomains('blocklist', 'a.example.com');

  await Promise.all([
    admin.policy.addDomains('blocklist', 'b.example.com'),
    admin.policy.removeDomain('blocklist', 'a.example.com'),
  ]);

  expect((await admin.policy.getFederationRules()).domains).toEqual(['b.example.com']);
});

test('an edit meant for a blocklist is refused once the list is an allowlist', async () => {
  await admin.policy.switchFederationMode('blocklist', 'allowlist', '');

  await expect(admin.policy.addDomains('blocklist', 'spam.example.com')).rejects.toMatchObject({
    code: 'federation_mode_changed',
  });
});

test('a user is found by an alias in capitals, and by an address in a sentence', async () => {
  const { address } = await createPhone('Mara', server);

  for (const query of [` ${getAlias(address).toUpperCase()}`, `It's ${address}.`]) {
    expect((await admin.moderation.listUsers(query)).items).toMatchObject([{ address }]);
  }
});

test('a user has a name only once their request is accepted', async () => {
  const priya = await createPhone('Priya', server);
  const getName = async () =>
    (await admin.moderation.listUsers(priya.address)).items[0].contactName;
  await priya.sendText(alex, 'Hello');
  await alex.waitForMessage(priya, 'Hello');
  expect(await getName()).toBeNull();

  await alex.acceptRequest(priya);

  expect(await getName()).toBe('Priya');
});

test('a report about a deleted account can still be read and acted on', async () => {
  const spammer = await createPhone('Spammer', server);
  const { address } = spammer;
  await alex.client.contacts.reportContact(await alex.client.peers.openChat(address), 'spam', '');
  await spammer.manager.deleteServerAccount(spammer.client.id);

  const [report] = (await admin.moderation.listReports('open')).items;
  await admin.moderation.suspendReportedUser(report.id);

  expect((await admin.moderation.listReports('handled')).items).toMatchObject([
    { status: 'actioned', reportedUser: { address, isDeleted: true } },
  ]);
});

test('an invite from the command line is listed without its code or link', async () => {
  const { code } = await createInvite(server, 'member');

  const [invite] = (await admin.invites.listInvites()).items;

  expect(invite).toMatchObject({ code: null, codePrefix: code.slice(0, 4) });
  expect(invite).not.toHaveProperty('link');
});

test('the last admin cannot step down', async () => {
  await expect(admin.moderation.setUserRole(alex.address, 'member')).rejects.toMatchObject({
    code: 'last_admin',
  });
});

test('the cursor of a page of invites leads to the older ones', async () => {
  const oldest = await admin.invites.createInvite({ kind: 'server', maxUses: 1 });
  for (let index = 0; index < PAGE_SIZE; index += 1) {
    await admin.invites.createInvite({ kind: 'server', maxUses: 1 });
  }

  const { nextCursor } = await admin.invites.listInvites();

  const page = await admin.invites.listInvites(nextCursor);
  expect([page.items[0], page.nextCursor]).toEqual([oldest, null]);
});

import { createServer } from 'node:net';

import getPort from 'get-port';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { importPhoneImage, type PhoneImage } from '../../dev/demo/phone-image';
import { seedDemo } from '../../dev/demo/seed';
import { OnlinePhone } from '../../dev/node/online-phone';
import { realTransports } from '../../dev/node/real-transports';
import { findMissingPrerequisites } from '../../dev/runner/prerequisites';
import { setUpRealServers } from './real-servers';

it('names a port that is in use, and the service that needs it', async () => {
  const port = await getPort();
  const listener = createServer();
  await new Promise<void>((resolve) => listener.listen(port, '127.0.0.1', resolve));
  onTestFinished(() => void listener.close());

  expect(await findMissingPrerequisites({ Metro: port })).toEqual([
    expect.stringContaining(`Port ${port}, which Metro needs, is in use.`),
  ]);
});

describe('the demo accounts', () => {
  const servers = setUpRealServers();
  const phones = {} as Record<'alex' | 'idris', OnlinePhone>;

  async function startPhone(image: PhoneImage) {
    const phone = new OnlinePhone(realTransports);
    await importPhoneImage(phone.platform, image);
    await phone.start();
    return phone;
  }

  beforeAll(async () => {
    const images = await seedDemo(servers);
    phones.alex = await startPhone(images.get('alex')!);
    phones.idris = await startPhone(images.get('idris')!);
    return () => Promise.all(Object.values(phones).map((phone) => phone.dispose()));
  });

  it('give the admin two accounts, requests, unread messages and a report', async () => {
    const { client, clients } = phones.alex;

    expect(clients).toHaveLength(2);
    expect(await client.account.getProfile()).toMatchObject({ role: 'admin', openReportCount: 1 });
    expect(await client.chats.getCounts()).toEqual({
      unreadCount: 3,
      requestCount: 2,
      queuedCount: 0,
      blockedCount: 1,
    });
  });

  it('continue their sessions on the phones that import them', async () => {
    const { alex, idris } = phones;

    await alex.sendText(idris.client, 'The cat is called Pilot');

    await alex.waitForMessage(idris.client, 'The cat is called Pilot', 'delivered');
    expect((await idris.listBodies(alex.client)).slice(-2)).toEqual([
      'Sent you the door code',
      'The cat is called Pilot',
    ]);
  });
});

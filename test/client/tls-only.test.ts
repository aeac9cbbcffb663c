import { expect, test } from 'vitest';

import { dropRequest } from '../stand-in';
import { MINUTE } from '../support/fake-clock';
import type { TestPhone } from '../support/test-phone';
import { createTestEnvironment } from '../support/vitest';
import { createChat } from './support/chats';

function listSchemes({ connection: { requests, sockets } }: TestPhone) {
  return new Set([...requests, ...sockets].map(({ url }) => new URL(url).protocol));
}

test('a registration that fails over TLS is not repeated over HTTP', async () => {
  const env = createTestEnvironment();
  const phone = await env.createEmptyPhone();
  phone.connection.intercept(({ url }) => url.startsWith('https:'), dropRequest);

  await expect(
    phone.createAccount({ host: `http://${env.home.host}`, displayName: 'Alice' }),
  ).rejects.toMatchObject({ code: 'unreachable' });
  expect(listSchemes(phone)).toEqual(new Set(['https:']));
});

test('sends, polls and sockets that fail over TLS are retried over TLS only', async () => {
  const { env, alice, bob } = await createChat();
  await alice.goOffline();

  await alice.sendText(bob, 'Hi');
  await env.clock.advance(5 * MINUTE);

  expect(listSchemes(alice)).toEqual(new Set(['https:', 'wss:']));
});

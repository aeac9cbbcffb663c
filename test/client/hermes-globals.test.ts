// Node's own module calls `toSorted` when it loads, and axios imports it under Node.
import 'node:http';

import { expect, onTestFinished, test } from 'vitest';

/** What Hermes lacks, apart from the `crypto` and `Buffer` that the app installs. */
const MISSING_PROPERTIES: [object, string[]][] = [
  [globalThis, ['structuredClone', 'TextDecoder']],
  [Intl, ['Segmenter', 'RelativeTimeFormat']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
];

function removeProperty(owner: object, name: string) {
  const descriptor = Object.getOwnPropertyDescriptor(owner, name);
  Reflect.deleteProperty(owner, name);
  if (descriptor) onTestFinished(() => void Object.defineProperty(owner, name, descriptor));
}

test('a whole conversation works with only the globals that the phone has', async () => {
  // Node loads its fetch classes, which need TextDecoder, when axios first reads one.
  void globalThis.Response;
  for (const [owner, names] of MISSING_PROPERTIES) {
    for (const name of names) removeProperty(owner, name);
  }
  // Imported here, so that no module can keep a reference to a removed global.
  const { TestEnvironment } = await import('../support/test-environment');
  // React Native has these, but they are wrong for addresses. Vitest and axios need them to load.
  for (const name of ['URL', 'URLSearchParams']) removeProperty(globalThis, name);
  const env = new TestEnvironment();
  onTestFinished(() => env.dispose());

  const alice = await env.createPhone('Alice');
  const bob = await env.createEmptyPhone();
  await bob.createAccount({ host: `https://${env.remote.host}/`, displayName: 'Bob 👩‍💻' });
  await alice.sendText(
    await alice.client.peers.lookUpPeer(`waxwing://contact/${bob.address}`),
    'é',
  );
  await bob.acceptRequest(alice);
  await bob.restart();
  await bob.sendText(alice, '北京', await bob.sendText(alice, '👍🏽'.repeat(50)));

  expect(await alice.listMessages(bob)).toMatchObject([
    { body: 'é', state: 'delivered' },
    { body: '👍🏽'.repeat(50) },
    { body: '北京', quote: { preview: `${'👍🏽'.repeat(39)}…` } },
  ]);
  expect((await alice.client.search.searchMessages('京')).items).toMatchObject([
    { contact: { name: 'Bob 👩‍💻' } },
  ]);
});

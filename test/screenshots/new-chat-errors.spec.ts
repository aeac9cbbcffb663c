import { formatShortAddress, getAccountId } from '@waxwing/protocol';

import { pressButton } from '../e2e/support/controls';
import { test } from '../e2e/support/fixtures';
import { findPeer } from '../e2e/support/new-chat-page';
import { captureText } from './support/capture-screen';
import { alterResponses, refuseNextRequest } from './support/network-faults';

test('mistakes in the field', async ({ openPhoneWithAccount, servers }) => {
  const { page, address } = await openPhoneWithAccount('Alex');
  await pressButton(page, 'New chat');

  for (const [name, input, text] of [
    ['nothing-typed', '', /^Enter one full address/],
    ['name', 'Mara Lindqvist', /can’t be found by name/],
    ['invalid-alias', 'k8m2q', /never has an 8 or a 9/],
    ['missing-host', getAccountId(address), /^The server is missing/],
    ['invalid-host', 'k7m2q@harbour street', /^The part after the @/],
    ['mistyped', address.slice(9), /cut off or mistyped/],
    ['invite-link', `waxwing://join/${servers.home.host}`, /^That’s an invite to a server/],
    ['damaged-link', 'waxwing://contact/k7m2', /incomplete or damaged/],
    ['own-address', address, /^That’s your own address/],
  ] as const) {
    await findPeer(page, input);
    await captureText(page, name, text);
  }
});

test('refused lookups', async ({ createPeer, openPhoneWithAccount, servers }) => {
  const mara = await createPeer('Mara', { server: servers.remote });
  const { page } = await openPhoneWithAccount('Alex');
  await pressButton(page, 'New chat');

  for (const [refusedBy, text] of [
    ['recipient', /doesn’t accept messages from your server/],
    ['sender', /your server doesn’t allow contact/],
  ] as const) {
    await refuseNextRequest(page, '**/resolve/*', 'federation_refused', { refusedBy });
    await findPeer(page, formatShortAddress(mara.address));
    await captureText(page, `not-federated-by-${refusedBy}`, text);
  }

  for (const [code, text] of [
    ['alias_ambiguous', /^Several people have this alias/],
    ['sender_unverified', /didn’t confirm your account/],
    ['sender_server_unreachable', /^Your server can’t be reached from/],
    ['account_suspended', /^Your account is suspended/],
    ['account_unknown', /no longer knows your account/],
    // Only a faulty server gives this code outside the outbox.
    ['mailbox_full', /^Their mailbox is full/],
  ] as const) {
    await refuseNextRequest(page, '**/resolve/*', code);
    await findPeer(page, formatShortAddress(mara.address));
    await captureText(page, code.replaceAll('_', '-'), text);
  }

  const encodeZeros = (length: number) => Buffer.alloc(length).toString('base64');
  await alterResponses(page, '**/keys/*', {
    signedPrekey: { id: 1, publicKey: encodeZeros(32), signature: encodeZeros(64) },
  });
  await findPeer(page, mara.address);
  await captureText(page, 'invalid-keys', /fail the security check/);
});

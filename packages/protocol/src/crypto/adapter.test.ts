import * as nodeCrypto from 'node:crypto';
import { hex } from '@scure/base';
import { describe, expect, it } from 'vitest';
import { encodeUtf8 } from '../bytes';
import { createCryptoAdapter } from './adapter';

const crypto = createCryptoAdapter(nodeCrypto);

it('computes X25519 as in RFC 7748, section 6.1', () => {
  const output = crypto.computeX25519(
    hex.decode('77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a'),
    hex.decode('de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f'),
  );
  expect(hex.encode(output)).toBe(
    '4a5d9d5ba4ce2de1728e3bf480350f25e07e21c947d19e3376f09b3c1e161742',
  );
});

it('derives HKDF-SHA256 as in RFC 5869, test case 1', () => {
  const output = crypto.deriveHkdfSha256(
    new Uint8Array(22).fill(0x0b),
    hex.decode('000102030405060708090a0b0c'),
    hex.decode('f0f1f2f3f4f5f6f7f8f9'),
    42,
  );
  expect(hex.encode(output)).toBe(
    '3cb25f25faacd57a90434f64d0362f2a2d2d0a90cf1a5a4c5db02d56ecc4c5bf34007208d5b887185865',
  );
});

it('computes HMAC-SHA256 as in RFC 4231, test case 1', () => {
  const output = crypto.computeHmacSha256(new Uint8Array(20).fill(0x0b), encodeUtf8('Hi There'));
  expect(hex.encode(output)).toBe(
    'b0344c61d8db38535ca8afceaf0bf12b881dc200c9833da726e9376c2e32cff7',
  );
});

describe('Ed25519, with RFC 8032, test 1', () => {
  const seed = hex.decode('9d61b19deffd5a60ba844af492ec2cc44449c5697b326919703bac031cae7f60');
  const publicKey = hex.decode('d75a980182b10ab7d54bfed3c964073a0ee172f3daa62325af021a68f707511a');
  const signature = hex.decode(
    'e5564300c360ac729086e2cc806e828a84877f1eb8e5d974d873e06522490155' +
      '5fb8821590a33bacc61e39701cf9b46bd25bf5f0595bbe24655141438e7a100b',
  );

  it('derives the public key', () => {
    expect(crypto.deriveEd25519PublicKey(seed)).toEqual(publicKey);
  });

  it('signs the empty message', () => {
    expect(crypto.signEd25519(seed, new Uint8Array())).toEqual(signature);
  });

  it('refuses the signature for another message', () => {
    expect(crypto.verifyEd25519(publicKey, Uint8Array.of(1), signature)).toBe(false);
  });
});

it('generates X25519 key pairs that agree on a secret', () => {
  const first = crypto.generateX25519KeyPair();
  const second = crypto.generateX25519KeyPair();
  expect(crypto.computeX25519(first.privateKey, second.publicKey)).toEqual(
    crypto.computeX25519(second.privateKey, first.publicKey),
  );
});

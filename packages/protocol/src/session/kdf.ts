import { encodeUtf8 } from '../bytes';
import type { CryptoPrimitives } from '../crypto/primitives';

const KEY_LENGTH = 32;
const ROOT_INFO = encodeUtf8('waxwing-root-v1');
const MESSAGE_KEY_INPUT = Uint8Array.of(0x01);
const CHAIN_KEY_INPUT = Uint8Array.of(0x02);

/** KDF_RK: mixes a Diffie-Hellman output into the root key, and starts a chain. */
export function advanceRootKey(
  crypto: CryptoPrimitives,
  rootKey: Uint8Array,
  diffieHellmanOutput: Uint8Array,
): { rootKey: Uint8Array; chainKey: Uint8Array } {
  const output = crypto.deriveHkdfSha256(diffieHellmanOutput, rootKey, ROOT_INFO, 2 * KEY_LENGTH);
  return { rootKey: output.slice(0, KEY_LENGTH), chainKey: output.slice(KEY_LENGTH) };
}

/** KDF_CK: derives one message key and the next chain key. */
export function advanceChainKey(
  crypto: CryptoPrimitives,
  chainKey: Uint8Array,
): { chainKey: Uint8Array; messageKey: Uint8Array } {
  return {
    messageKey: crypto.computeHmacSha256(chainKey, MESSAGE_KEY_INPUT),
    chainKey: crypto.computeHmacSha256(chainKey, CHAIN_KEY_INPUT),
  };
}

import { concatBytes, encodeUtf8 } from '../bytes';
import type { CryptoPrimitives } from '../crypto/primitives';

const CONTEXT = encodeUtf8('waxwing-safety-number-v1');
const GROUPS_PER_KEY = 6;
const BYTES_PER_GROUP = 5;
const DIGITS_PER_GROUP = 5;

function computeKeyDigits(crypto: CryptoPrimitives, identityKey: Uint8Array): string {
  const digest = crypto.computeSha256(concatBytes(CONTEXT, identityKey));
  let digits = '';
  for (let index = 0; index < GROUPS_PER_KEY; index++) {
    const group = digest.subarray(index * BYTES_PER_GROUP, (index + 1) * BYTES_PER_GROUP);
    const value = group.reduce((total, byte) => total * 256 + byte, 0);
    digits += String(value % 10 ** DIGITS_PER_GROUP).padStart(DIGITS_PER_GROUP, '0');
  }
  return digits;
}

/** The 60 digits that both parties see. The order of the keys does not matter. */
export function computeSafetyNumber(
  crypto: CryptoPrimitives,
  firstKey: Uint8Array,
  secondKey: Uint8Array,
): string {
  return [computeKeyDigits(crypto, firstKey), computeKeyDigits(crypto, secondKey)].sort().join('');
}

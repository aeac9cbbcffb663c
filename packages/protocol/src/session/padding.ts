import { ProtocolError } from '../errors';

const BLOCK_LENGTH = 256;
const MARKER = 0x80;

/** Appends 0x80 and zeros up to a multiple of 256 bytes, which hides the exact length. */
export function addPadding(content: Uint8Array): Uint8Array {
  const padded = new Uint8Array(Math.ceil((content.length + 1) / BLOCK_LENGTH) * BLOCK_LENGTH);
  padded.set(content);
  padded[content.length] = MARKER;
  return padded;
}

export function removePadding(padded: Uint8Array): Uint8Array {
  let markerIndex = padded.length - 1;
  while (padded[markerIndex] === 0) markerIndex--;
  if (padded[markerIndex] !== MARKER) {
    throw new ProtocolError('malformed_ciphertext', 'padding does not start with 0x80');
  }
  return padded.subarray(0, markerIndex);
}

import { decodeUtf8 } from '@waxwing/protocol';
import decodeQR from 'qr/decode.js';

export interface Frame {
  readonly width: number;
  readonly height: number;
  /** Four bytes a pixel, in RGBA order, with no row padding. */
  readonly data: Uint8Array;
}

/** Returns the text of the QR code in `frame`, or null if it shows no readable code. */
export function decodeQrFrame(frame: Frame): string | null {
  try {
    // By default the library uses TextDecoder, which Hermes lacks.
    return decodeQR(frame, { format: 'RGBA', textDecoder: decodeUtf8 });
  } catch {
    // The decoder reports "no code found" by throwing.
    return null;
  }
}

import { base64, hex, utf8 } from '@scure/base';
import { z } from 'zod';

export { concatBytes, equalBytes } from '@noble/curves/utils.js';

export const encodeBase64: (bytes: Uint8Array) => string = base64.encode;
/** Throws unless the text is padded standard base64. */
export const decodeBase64: (text: string) => Uint8Array = base64.decode;
export const encodeHex: (bytes: Uint8Array) => string = hex.encode;
export const encodeUtf8: (text: string) => Uint8Array = utf8.decode;
/** Throws unless the bytes are valid UTF-8. */
export const decodeUtf8: (bytes: Uint8Array) => string = utf8.encode;

/** Encodes `value` as four big-endian bytes. */
export function encodeUint32(value: number): Uint8Array {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

/** A schema that turns base64 text into exactly `length` bytes. */
export function createBytesSchema(length: number): z.ZodType<Uint8Array, string> {
  return z
    .string()
    .transform((text, context) => {
      try {
        return decodeBase64(text);
      } catch {
        context.addIssue('expected padded standard base64');
        return z.NEVER;
      }
    })
    .refine((bytes) => bytes.length === length, `expected ${length} bytes`);
}

import { hex, utf8 } from '@scure/base';
import { z } from 'zod/v3';

export { concatBytes, equalBytes } from '@noble/curves/utils.js';

export const encodeHex: (bytes: Uint8Array) => string = hex.encode;
export const encodeUtf8: (text: string) => Uint8Array = utf8.decode;
/** Throws unless the bytes are valid UTF-8. */
export const decodeUtf8: (bytes: Uint8Array) => string = utf8.encode;

/**
 * `btoa` is native in Hermes, where a codec in JavaScript costs more than encryption. Each byte
 * becomes an argument, so this is for keys and ciphertexts, not for megabytes.
 */
export function encodeBase64(bytes: Uint8Array): string {
  return btoa(Reflect.apply(String.fromCharCode, null, bytes));
}

/** Throws unless `text` is padded standard base64. */
export function decodeBase64(text: string): Uint8Array {
  const binary = atob(text);
  // `atob` also accepts white space, missing padding and non-zero padding bits.
  if (btoa(binary) !== text) throw new Error('text is not canonical base64');
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

/** Encodes `value` as four big-endian bytes. */
export function encodeUint32(value: number): Uint8Array {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

/** A schema that turns base64 text into exactly `length` bytes. */
export function createBytesSchema(length: number): z.ZodType<Uint8Array, z.ZodTypeDef, string> {
  return z
    .string()
    .transform((text, context) => {
      try {
        return decodeBase64(text);
      } catch {
        context.addIssue({
          code: 'custom',
          message: 'expected padded standard base64',
          fatal: true,
        });
        return z.NEVER;
      }
    })
    .refine((bytes) => bytes.length === length, `expected ${length} bytes`);
}

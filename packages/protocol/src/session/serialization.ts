// The stored form of a session: JSON with the field names of `Session`. Renaming a field needs a
// migration of the app's database.
import { decodeBase64, encodeBase64 } from '../bytes';
import type { Session } from './session';

/** JSON has no byte arrays or maps, so each is wrapped in an object with one of these keys. */
interface Wrapper {
  readonly $bytes?: string;
  readonly $map?: [string, unknown][];
}

function wrapValue(_key: string, value: unknown): unknown {
  if (value instanceof Uint8Array) return { $bytes: encodeBase64(value) } satisfies Wrapper;
  if (value instanceof Map) return { $map: [...value] } satisfies Wrapper;
  return value;
}

function unwrapValue(_key: string, value: Wrapper | null): unknown {
  if (value?.$bytes !== undefined) return decodeBase64(value.$bytes);
  if (value?.$map !== undefined) return new Map(value.$map);
  return value;
}

export function serializeSession(session: Session): string {
  return JSON.stringify(session, wrapValue);
}

/** Reads the output of `serializeSession`. It is not for input from outside. */
export function deserializeSession(text: string): Session {
  return JSON.parse(text, unwrapValue) as Session;
}

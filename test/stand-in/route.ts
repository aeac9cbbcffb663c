import { Buffer } from 'node:buffer';

import type { HttpRequest } from '@waxwing/client';
import { z } from 'zod';

import { Problem } from './problems';
import type { StandInServer } from './server';

interface RouteContext {
  server: StandInServer;
  /** The address that signed the request. Empty on a public route. */
  caller: string;
  /** The values of the path's `{name}` segments, and of the query. */
  parameters: Record<string, string>;
  /** The parsed JSON body, or undefined if the body is empty. */
  body: unknown;
}

/**
 * Who may call a route. `signed` is any valid key; `federated` is an active local account or a
 * verified remote one; `any-account` is a local account, even a suspended one.
 */
export type Access =
  'public' | 'signed' | 'federated' | 'any-account' | 'account' | 'moderator' | 'admin';

export interface Route {
  method: HttpRequest['method'];
  /** For example `/keys/{address}`. */
  path: string;
  access: Access;
  /** Returns the JSON body of a 200, or undefined for a 204. Throws a `Problem` to refuse. */
  handle(context: RouteContext): unknown;
}

/** Returns the values of the `{name}` segments, or null if `path` does not match `pattern`. */
export function matchPath(pattern: string, path: string) {
  const match = new RegExp(`^${pattern.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(path);
  return match && { ...match.groups };
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Problem('invalid_request');
  }
}

export function parseBody<T>(schema: z.ZodType<T>, body: unknown) {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new Problem('invalid_request');
  }
  return result.data;
}

export function countBase64Bytes(value: string) {
  return Buffer.byteLength(value, 'base64');
}

export function createBase64Schema(length: number) {
  return z.base64().refine((value) => countBase64Bytes(value) === length);
}

export function hasUniqueIds(items: { id: unknown }[]) {
  return new Set(items.map(({ id }) => id)).size === items.length;
}

export const addressSchema = z.string().regex(/^[a-z2-7]{26}@[a-z0-9.-]+(:\d+)?$/);

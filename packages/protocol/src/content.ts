// The plaintext of an envelope. A peer wrote it, so it is validated like any outside input.
import { z } from 'zod/v3';
import { decodeUtf8, encodeUtf8 } from './bytes';
import { MAX_BODY_LENGTH, MAX_IDS_PER_LIST, MAX_NAME_LENGTH } from './limits';
import { cleanName, countCharacters, replaceInvalidCharacters } from './text';

export const envelopeKindSchema = z.enum(['message', 'receipt', 'control']);
export type EnvelopeKind = z.infer<typeof envelopeKindSchema>;

export const envelopeIdSchema = z.string().regex(/^[A-Za-z0-9_-]{21}$/);

const messageIdsSchema = z.array(envelopeIdSchema).max(MAX_IDS_PER_LIST);

/** An unusable name does not cost the message: it becomes the empty string. */
const displayNameSchema = z
  .string()
  .refine((name) => countCharacters(name) <= MAX_NAME_LENGTH)
  .transform(cleanName)
  .catch('');

const textSchema = z.object({
  type: z.literal('text'),
  body: z
    .string()
    .min(1)
    .refine((body) => countCharacters(body) <= MAX_BODY_LENGTH)
    .transform(replaceInvalidCharacters),
  sentAt: z.string().datetime({ offset: true }),
  displayName: displayNameSchema,
  replyToId: envelopeIdSchema.nullish(),
});

const receiptSchema = z.object({
  type: z.literal('receipt'),
  messageIds: messageIdsSchema,
  displayName: displayNameSchema,
});

const resendRequestSchema = z.object({
  type: z.literal('resendRequest'),
  messageIds: messageIdsSchema,
});

const unknownTypeSchema = z.object({ type: z.string().refine((type) => type !== 'text') });

const SCHEMA_BY_KIND = {
  message: textSchema,
  receipt: receiptSchema,
  control: resendRequestSchema,
};

export type TextContent = z.infer<typeof textSchema>;
export type Content =
  TextContent | z.infer<typeof receiptSchema> | z.infer<typeof resendRequestSchema>;

/** A message of a type that a later version defines. `json` is its whole content. */
export interface UnsupportedContent {
  readonly type: 'unsupported';
  readonly json: string;
}

export function encodeContent(content: Content): Uint8Array {
  return encodeUtf8(JSON.stringify(content));
}

/** Returns null if `bytes` is not valid content for an envelope of this `kind`. */
export function parseContent(
  kind: EnvelopeKind,
  bytes: Uint8Array,
): Content | UnsupportedContent | null {
  let json: string;
  let value: unknown;
  try {
    json = decodeUtf8(bytes);
    value = JSON.parse(json);
  } catch {
    return null;
  }
  const result = SCHEMA_BY_KIND[kind].safeParse(value);
  if (result.success) return result.data;
  const isUnknownMessageType = kind === 'message' && unknownTypeSchema.safeParse(value).success;
  return isUnknownMessageType ? { type: 'unsupported', json } : null;
}

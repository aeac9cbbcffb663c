// Any server can answer with anything, so responses are validated. Each schema is checked against
// the type that is generated from the server's OpenAPI file.
import {
  createBytesSchema,
  envelopeIdSchema,
  envelopeKindSchema,
  isValidAddress,
  isValidHost,
} from '@waxwing/protocol';
import { z } from 'zod/v3';
import type { components } from './schema.generated';

export type ApiSchemas = components['schemas'];

/** A schema that turns any JSON value into an `Output`. */
export type Schema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

/** A schema that accepts the JSON form of the API type `Name`. */
export type SchemaFor<Name extends keyof ApiSchemas> = z.ZodType<
  unknown,
  z.ZodTypeDef,
  Partial<ApiSchemas[Name]>
>;

export const MAILBOX_PAGE_SIZE = 100;

export const integerSchema = z.number().int().safe();
export const uint32Schema = integerSchema.min(0).max(2 ** 32 - 1);

const keySchema = createBytesSchema(32);
const prekeyIdSchema = uint32Schema.positive();

export const addressSchema = z.string().refine(isValidAddress);
export const roleSchema = z.enum(['member', 'moderator', 'admin']);
export const registrationPolicySchema = z.enum(['open', 'invite_only', 'closed']);

const errorCodeSchema = z.nativeEnum({
  invalid_signature: 'invalid_signature',
  clock_skew: 'clock_skew',
  nonce_reused: 'nonce_reused',
  account_unknown: 'account_unknown',
  registration_closed: 'registration_closed',
  invite_required: 'invite_required',
  invite_invalid: 'invite_invalid',
  invite_expired: 'invite_expired',
  invite_exhausted: 'invite_exhausted',
  account_suspended: 'account_suspended',
  role_required: 'role_required',
  sender_unverified: 'sender_unverified',
  federation_refused: 'federation_refused',
  not_found: 'not_found',
  alias_ambiguous: 'alias_ambiguous',
  last_admin: 'last_admin',
  payload_too_large: 'payload_too_large',
  invalid_request: 'invalid_request',
  rate_limited: 'rate_limited',
  mailbox_full: 'mailbox_full',
  sender_server_unreachable: 'sender_server_unreachable',
  unavailable: 'unavailable',
} as const satisfies { [Code in ApiSchemas['ErrorCode']]: Code });

export const problemSchema = z.object({
  code: errorCodeSchema,
  serverTime: integerSchema.nullish(),
  refusedBy: z.enum(['recipient', 'sender']).nullish(),
  invalidEntry: z.string().nullish(),
}) satisfies SchemaFor<'Problem'>;

export const serverInfoSchema = z.object({
  name: z.string(),
  host: z.string().refine(isValidHost),
  registrationPolicy: registrationPolicySchema,
  protocolVersions: z.array(z.number()),
  vapidPublicKey: z.string(),
}) satisfies SchemaFor<'ServerInfo'>;

export const accountInfoSchema = z.object({
  role: roleSchema,
  suspended: z.boolean(),
  signedPrekeyId: uint32Schema,
  oneTimePrekeyCount: uint32Schema,
  highestOneTimePrekeyId: uint32Schema,
  openReportCount: uint32Schema.nullish(),
}) satisfies SchemaFor<'AccountInfo'>;

export const keyBundleSchema = z.object({
  identityKey: keySchema,
  signedPrekey: z.object({
    id: prekeyIdSchema,
    publicKey: keySchema,
    signature: createBytesSchema(64),
  }),
  oneTimePrekey: z.object({ id: prekeyIdSchema, publicKey: keySchema }).nullable(),
}) satisfies SchemaFor<'KeyBundle'>;

export const resolvedAliasSchema = z.object({
  address: addressSchema,
  identityKey: keySchema,
}) satisfies SchemaFor<'ResolvedAlias'>;

export const sendMessagesResponseSchema = z.object({
  serverMsgIds: z.array(z.string()),
}) satisfies SchemaFor<'SendMessagesResponse'>;

export const envelopeSchema = z.object({
  id: envelopeIdSchema,
  sender: addressSchema,
  kind: envelopeKindSchema,
  ciphertext: z.string(),
  receivedAt: z.string(),
}) satisfies SchemaFor<'Envelope'>;

/** Only the id is required here, so that a malformed envelope can still be acknowledged. */
const mailboxEntrySchema = z.object({ serverMsgId: z.string() }).passthrough();

export const mailboxPageSchema = z.object({
  envelopes: z.array(mailboxEntrySchema).max(MAILBOX_PAGE_SIZE),
  hasMore: z.boolean(),
});

export const socketEventSchema = z.discriminatedUnion('type', [
  mailboxEntrySchema.extend({ type: z.enum(['message', 'delivered']) }),
  problemSchema.extend({ type: z.literal('error') }),
  z.object({ type: z.enum(['ready', 'pong', 'prekeys-low', 'account-changed']) }),
]) satisfies z.ZodType<{ type: ApiSchemas['SocketEvent']['type'] }>;

/** For a route whose response body is not used. */
export const ignoredBodySchema = z.unknown();

export type Problem = z.infer<typeof problemSchema>;
export type ServerInfo = z.infer<typeof serverInfoSchema>;
export type AccountInfo = z.infer<typeof accountInfoSchema>;
export type Envelope = z.infer<typeof envelopeSchema>;
export type MailboxEntry = z.infer<typeof mailboxEntrySchema>;
export type MailboxPage = z.infer<typeof mailboxPageSchema>;
export type Role = z.infer<typeof roleSchema>;

// The responses of the admin routes. Each schema is checked against its generated type.
import { isValidHost, normalizeInviteCode } from '@waxwing/protocol';
import { z } from 'zod/v3';
import {
  addressSchema,
  integerSchema,
  registrationPolicySchema,
  roleSchema,
  uint32Schema,
  type Schema,
  type SchemaFor,
} from '../api/schemas';
import type { Page } from '../page';

const hostSchema = z.string().refine(isValidHost);
/** Gives milliseconds since the Unix epoch. */
const timeSchema = z.string().datetime({ offset: true }).transform(Date.parse).pipe(integerSchema);

function createPageSchema<Item>(itemSchema: Schema<Item>): Schema<Page<Item, string>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const policySchema = z.object({
  registrationPolicy: registrationPolicySchema,
}) satisfies SchemaFor<'AdminPolicy'>;

export const federationRulesSchema = z.object({
  mode: z.enum(['open', 'allowlist', 'blocklist']),
  domains: z.array(hostSchema),
}) satisfies SchemaFor<'FederationRules'>;

export const federationTestSchema = z.object({
  host: hostSchema,
  result: z.enum([
    'works',
    'refused_by_this_server',
    'refused_by_other_server',
    'unreachable',
    'private_address',
    'not_waxwing',
  ]),
}) satisfies SchemaFor<'FederationTestOutcome'>;

const inviteCodeSchema = z.string().refine((code) => normalizeInviteCode(code) === code);

const inviteSchema = z.object({
  id: integerSchema,
  code: inviteCodeSchema.nullable(),
  codePrefix: z.string().regex(/^[0-9A-Z]{4}$/),
  kind: z.enum(['server', 'contact']),
  state: z.enum(['active', 'revoked', 'exhausted', 'expired']),
  maxUses: uint32Schema.positive(),
  uses: uint32Schema,
  expiresAt: timeSchema.nullable(),
  createdBy: addressSchema.nullable(),
}) satisfies SchemaFor<'AdminInvite'>;

export const ownInviteSchema = inviteSchema.extend({ code: inviteCodeSchema });

export const invitePageSchema = createPageSchema(inviteSchema);

const userSchema = z.object({
  address: addressSchema,
  role: roleSchema,
  suspended: z.boolean(),
  registeredAt: timeSchema,
}) satisfies SchemaFor<'AdminUser'>;

export const userPageSchema = createPageSchema(userSchema);

const reportFieldsSchema = z.object({
  id: integerSchema,
  reporterAddress: addressSchema,
  reportedAddress: addressSchema,
  reason: z.enum(['spam', 'harassment', 'other']),
  note: z.string().nullable(),
  status: z.enum(['open', 'dismissed', 'actioned']),
  createdAt: timeSchema,
}) satisfies SchemaFor<'AdminReport'>;

const reportSchema = reportFieldsSchema.extend({ reportedUser: userSchema.nullable() });

export const reportPageSchema = createPageSchema(reportSchema);

export type RegistrationPolicy = z.infer<typeof registrationPolicySchema>;
export type FederationRules = z.infer<typeof federationRulesSchema>;
export type FederationMode = FederationRules['mode'];
export type FederationTest = z.infer<typeof federationTestSchema>;
export type InviteRecord = z.infer<typeof inviteSchema>;
export type UserRecord = z.infer<typeof userSchema>;
export type ReportRecord = z.infer<typeof reportSchema>;

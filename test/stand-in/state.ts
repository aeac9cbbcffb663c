/** The stand-in's records. They are plain JSON, so that a snapshot is one string. */

export type Role = 'member' | 'moderator' | 'admin';
export type RegistrationPolicy = 'open' | 'invite_only' | 'closed';
export type EnvelopeKind = 'message' | 'receipt' | 'control';

export interface Prekey {
  id: number;
  publicKey: string;
}

export interface StoredEnvelope {
  serverMsgId: string;
  id: string;
  sender: string;
  kind: EnvelopeKind;
  /** Base64. */
  ciphertext: string;
  receivedAt: string;
}

export interface Account {
  address: string;
  identityKey: string;
  role: Role;
  suspended: boolean;
  signedPrekey: Prekey & { signature: string };
  oneTimePrekeys: Prekey[];
  highestOneTimePrekeyId: number;
  /** When one-time prekeys were handed out, for the hourly limit. */
  prekeyClaimTimes: number[];
  /** The unacknowledged envelopes, oldest first. */
  mailbox: StoredEnvelope[];
  pushSubscription: { endpoint: string; p256dh: string; auth: string } | null;
}

export interface Invite {
  role: Role;
  maxUses: number;
  uses: number;
  /** Milliseconds since the Unix epoch. */
  expiresAt: number | null;
  revoked: boolean;
}

interface Report {
  reporterAddress: string;
  reportedAddress: string;
  reason: 'spam' | 'harassment' | 'other';
  note: string | null;
  status: 'open' | 'dismissed' | 'actioned';
}

export interface FederationRules {
  mode: 'open' | 'allowlist' | 'blocklist';
  domains: string[];
}

export interface ServerState {
  name: string;
  registrationPolicy: RegistrationPolicy;
  federation: FederationRules;
  /** By address. */
  accounts: Record<string, Account>;
  /** By code, in upper case and without hyphens. */
  invites: Record<string, Invite>;
  reports: Report[];
}

/** What may happen in a run. Network faults, kills, a full disk and clock skew are in every one. */
export interface Profile {
  name: string;
  /** Users block, unblock, decline and delete. */
  hasContactActions: boolean;
  /** Servers corrupt, drop, reorder and replay stored envelopes. */
  hasMailboxFaults: boolean;
  /** Servers are restored from backups, and phones' databases are rolled back. */
  hasRestores: boolean;
}

const PROFILES: Profile[] = [
  { name: 'network', hasContactActions: false, hasMailboxFaults: false, hasRestores: false },
  { name: 'contacts', hasContactActions: true, hasMailboxFaults: false, hasRestores: false },
  { name: 'mailbox', hasContactActions: false, hasMailboxFaults: true, hasRestores: false },
  { name: 'restores', hasContactActions: false, hasMailboxFaults: false, hasRestores: true },
  { name: 'everything', hasContactActions: true, hasMailboxFaults: true, hasRestores: true },
];

export function getProfile(seed: number) {
  return PROFILES[seed % PROFILES.length]!;
}

/** Whether every envelope that a server accepts reaches a client that can decrypt it. */
export function isLossless({ hasMailboxFaults, hasRestores }: Profile) {
  return !hasMailboxFaults && !hasRestores;
}

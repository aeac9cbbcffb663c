interface DemoAccount {
  readonly displayName: string;
  readonly server: 'home' | 'remote';
  /** The value of `?demo=` that opens the account. Accounts that share it share a phone. */
  readonly phone: string;
  /** The invite that the account registers with. The others use open registration. */
  readonly invite?: 'admin' | 'multiUse' | 'singleUse';
}

/** In order of registration. The admin comes first, because the other invites are theirs. */
const DEMO_ACCOUNTS = {
  alex: { displayName: 'Alex', server: 'home', phone: 'alex', invite: 'admin' },
  alexAtWork: { displayName: 'Alex (work)', server: 'remote', phone: 'alex' },
  mara: { displayName: 'mara', server: 'remote', phone: 'mara' },
  noor: { displayName: 'Noor', server: 'home', phone: 'noor', invite: 'multiUse' },
  idris: { displayName: 'Idris', server: 'home', phone: 'idris', invite: 'multiUse' },
  priya: { displayName: 'Priya', server: 'home', phone: 'priya', invite: 'multiUse' },
  grandad: { displayName: 'Walter', server: 'home', phone: 'grandad', invite: 'singleUse' },
  teo: { displayName: 'Teo', server: 'remote', phone: 'teo' },
  jun: { displayName: 'Jun Park', server: 'home', phone: 'jun' },
  sam: { displayName: 'Sam Okafor', server: 'remote', phone: 'sam' },
  prizeDesk: { displayName: 'Prize Desk', server: 'home', phone: 'prizes' },
  coinTips: { displayName: 'Coin Tips', server: 'remote', phone: 'coins' },
} as const satisfies Record<string, DemoAccount>;

export type AccountName = keyof typeof DEMO_ACCOUNTS;

export function listDemoAccounts(): [AccountName, DemoAccount][] {
  return Object.entries(DEMO_ACCOUNTS) as [AccountName, DemoAccount][];
}

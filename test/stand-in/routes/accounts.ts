import { getHost } from '@waxwing/protocol';
import { z } from 'zod';

import { Problem } from '../problems';
import { addressSchema, createBase64Schema, parseBody, type Route } from '../route';
import type { StandInServer } from '../server';
import { checkSignedPrekey, isKeyOfAddress } from '../signatures';
import type { Account, Role } from '../state';
import { addOneTimePrekeys, oneTimePrekeysSchema, signedPrekeySchema } from './prekeys';

/** The P-256 base point, which is a well-formed public key. */
const VAPID_PUBLIC_KEY =
  'BGsX0fLhLEJH+Lzm5WOkQPJ3A32BLeszoPShOUXYmMKWT+NC4v4af5uO5+tKfA+eFivOM1drMV7Oy7ZAaDe/UfU=';

const registrationSchema = z.object({
  address: addressSchema,
  identityKey: createBase64Schema(32),
  signedPrekey: signedPrekeySchema,
  oneTimePrekeys: oneTimePrekeysSchema,
  inviteCode: z.string().nullish(),
});

function describeAccount(server: StandInServer, account: Account) {
  const openReports = server.state.reports.filter(
    (report) => report.status === 'open' && report.reportedAddress !== account.address,
  );
  return {
    address: account.address,
    role: account.role,
    suspended: account.suspended,
    signedPrekeyId: account.signedPrekey.id,
    oneTimePrekeyCount: account.oneTimePrekeys.length,
    highestOneTimePrekeyId: account.highestOneTimePrekeyId,
    openReportCount:
      account.role === 'member' || account.suspended ? undefined : openReports.length,
  };
}

/** Applies the registration policy, consumes the invite, and returns the new account's role. */
function admitAccount(server: StandInServer, inviteCode: string): Role {
  const { registrationPolicy, invites } = server.state;
  const invite = invites[inviteCode.replace(/[\s-]/g, '').toUpperCase()];
  if (registrationPolicy === 'closed' && invite?.role !== 'admin') {
    throw new Problem('registration_closed');
  }
  if (!inviteCode) {
    if (registrationPolicy === 'invite_only') {
      throw new Problem('invite_required');
    }
    return 'member';
  }
  if (!invite || invite.revoked) {
    throw new Problem('invite_invalid');
  }
  if (invite.uses >= invite.maxUses) {
    throw new Problem('invite_exhausted');
  }
  if (invite.expiresAt !== null && invite.expiresAt <= server.clock.getTime()) {
    throw new Problem('invite_expired');
  }
  invite.uses += 1;
  return invite.role;
}

function registerAccount(server: StandInServer, registration: z.infer<typeof registrationSchema>) {
  const { address, identityKey, signedPrekey, oneTimePrekeys, inviteCode } = registration;
  checkSignedPrekey(identityKey, signedPrekey);
  const account: Account = {
    address,
    identityKey,
    role: admitAccount(server, inviteCode ?? ''),
    suspended: false,
    signedPrekey,
    oneTimePrekeys: [],
    highestOneTimePrekeyId: 0,
    prekeyClaimTimes: [],
    mailbox: [],
    pushSubscription: null,
  };
  addOneTimePrekeys(account, oneTimePrekeys);
  server.state.accounts[address] = account;
  return account;
}

function isLastAdmin(server: StandInServer, account: Account) {
  const others = Object.values(server.state.accounts).filter((other) => other !== account);
  const hasOtherAdmin = others.some((other) => other.role === 'admin' && !other.suspended);
  return account.role === 'admin' && others.length > 0 && !hasOtherAdmin;
}

export const accountRoutes: Route[] = [
  {
    method: 'GET',
    path: '/server-info',
    access: 'public',
    handle: ({ server }) => ({
      name: server.state.name,
      host: server.host,
      registrationPolicy: server.state.registrationPolicy,
      protocolVersions: [1],
      vapidPublicKey: VAPID_PUBLIC_KEY,
    }),
  },
  {
    method: 'POST',
    path: '/register',
    access: 'signed',
    handle({ server, caller, body }) {
      const registration = parseBody(registrationSchema, body);
      if (
        registration.address !== caller ||
        getHost(caller) !== server.host ||
        !isKeyOfAddress(registration.identityKey, caller)
      ) {
        throw new Problem('invalid_request');
      }
      const account = server.state.accounts[caller] ?? registerAccount(server, registration);
      return describeAccount(server, account);
    },
  },
  {
    method: 'GET',
    path: '/account',
    access: 'any-account',
    handle: ({ server, caller }) => describeAccount(server, server.getAccount(caller)),
  },
  {
    method: 'DELETE',
    path: '/account',
    access: 'account',
    handle({ server, caller }) {
      if (isLastAdmin(server, server.getAccount(caller))) {
        throw new Problem('last_admin');
      }
      server.deleteAccount(caller);
    },
  },
];

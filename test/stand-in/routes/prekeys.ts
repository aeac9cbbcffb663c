import { z } from 'zod';

import { HOUR } from '../../support/fake-clock';
import { Problem } from '../problems';
import { createBase64Schema, hasUniqueIds, parseBody, type Route } from '../route';
import type { StandInServer } from '../server';
import { checkSignedPrekey } from '../signatures';
import type { Account, Prekey } from '../state';

const MAX_ONE_TIME_PREKEY_COUNT = 500;
const LOW_ONE_TIME_PREKEY_COUNT = 20;

const prekeySchema = z.object({ id: z.uint32().min(1), publicKey: createBase64Schema(32) });
export const signedPrekeySchema = prekeySchema.extend({ signature: createBase64Schema(64) });
export const oneTimePrekeysSchema = z
  .array(prekeySchema)
  .max(MAX_ONE_TIME_PREKEY_COUNT)
  .refine(hasUniqueIds);

const uploadSchema = z.object({
  oneTimePrekeys: oneTimePrekeysSchema.nullish(),
  signedPrekey: signedPrekeySchema.nullish(),
  replaceOneTimePrekeys: z.boolean().nullish(),
});

export function addOneTimePrekeys(account: Account, prekeys: Prekey[]) {
  const newPrekeys = prekeys
    .filter((prekey) => prekey.id > account.highestOneTimePrekeyId)
    .sort((first, second) => first.id - second.id);
  if (account.oneTimePrekeys.length + newPrekeys.length > MAX_ONE_TIME_PREKEY_COUNT) {
    throw new Problem('invalid_request');
  }
  account.oneTimePrekeys.push(...newPrekeys);
  account.highestOneTimePrekeyId = newPrekeys.at(-1)?.id ?? account.highestOneTimePrekeyId;
}

function claimOneTimePrekey(server: StandInServer, account: Account) {
  const time = server.clock.getTime();
  account.prekeyClaimTimes = account.prekeyClaimTimes.filter((earlier) => time - earlier < HOUR);
  if (account.prekeyClaimTimes.length >= server.limits.prekeyClaimsPerHour) {
    return null;
  }
  const prekey = account.oneTimePrekeys.shift() ?? null;
  if (prekey) {
    account.prekeyClaimTimes.push(time);
  }
  if (account.oneTimePrekeys.length < LOW_ONE_TIME_PREKEY_COUNT) {
    server.sockets.sendEvent(account.address, { type: 'prekeys-low' });
  }
  return prekey;
}

export const prekeyRoutes: Route[] = [
  {
    method: 'POST',
    path: '/prekeys',
    access: 'account',
    handle({ server, caller, body }) {
      const upload = parseBody(uploadSchema, body);
      const account = server.getAccount(caller);
      if (upload.signedPrekey) {
        checkSignedPrekey(account.identityKey, upload.signedPrekey);
        account.signedPrekey = upload.signedPrekey;
      }
      if (upload.replaceOneTimePrekeys) {
        account.oneTimePrekeys = [];
      }
      addOneTimePrekeys(account, upload.oneTimePrekeys ?? []);
    },
  },
  {
    method: 'GET',
    path: '/keys/{address}',
    access: 'federated',
    handle({ server, parameters }) {
      const account = server.getActiveAccount(parameters.address!);
      return {
        identityKey: server.faults.substitutedIdentityKey ?? account.identityKey,
        signedPrekey: account.signedPrekey,
        oneTimePrekey: claimOneTimePrekey(server, account),
      };
    },
  },
  {
    method: 'GET',
    path: '/resolve/{alias}',
    access: 'federated',
    handle({ server, parameters }) {
      const alias = parseBody(
        z
          .string()
          .toLowerCase()
          .regex(/^[a-z2-7]{5}$/),
        parameters.alias,
      );
      const [account, otherAccount] = Object.values(server.state.accounts).filter(
        ({ address, suspended }) => address.startsWith(alias) && !suspended,
      );
      if (!account || otherAccount) {
        throw new Problem(account ? 'alias_ambiguous' : 'not_found');
      }
      return {
        address: account.address,
        identityKey: server.faults.substitutedIdentityKey ?? account.identityKey,
      };
    },
  },
];

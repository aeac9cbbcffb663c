import type { Invite } from '@waxwing/client';
import { getAlias } from '@waxwing/protocol';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { i18n } from '../../../i18n';

/** "3 of 10 used · expires in 6 days". `now` is in milliseconds since the Unix epoch. */
export function describeInvite(invite: Invite, ownAddress: string, now = Date.now()): string {
  const { uses, maxUses, state, expiresAt, kind, createdBy } = invite;
  const parts: string[] = [i18n.t('admin:invites.uses', { uses, maxUses })];
  if (state === 'active' && expiresAt !== null) {
    const when = formatDistanceStrict(expiresAt, now, { addSuffix: true });
    parts.push(i18n.t('admin:invites.expires', { when }));
  }
  if (state === 'active' && kind === 'contact' && createdBy !== null) {
    parts.push(
      createdBy === ownAddress
        ? i18n.t('admin:invites.addsYou')
        : i18n.t('admin:invites.addsOther', { alias: getAlias(createdBy) }),
    );
  }
  return parts.join(' · ');
}

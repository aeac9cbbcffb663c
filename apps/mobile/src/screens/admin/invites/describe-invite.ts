import type { Invite } from '@waxwing/client';
import { getAlias } from '@waxwing/protocol';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { i18n } from '../../../i18n';

/** The code, or its first group and a mask if someone else created the invite. */
export function formatInviteCode({ code, codePrefix }: Invite): string {
  return code ?? `${codePrefix}-••••-••••`;
}

/** "3 of 10 used · expires in 6 days". `now` is in milliseconds since the Unix epoch. */
export function describeInvite(invite: Invite, now = Date.now()): string {
  const { code, uses, maxUses, state, expiresAt, kind, createdBy } = invite;
  const parts: string[] = [i18n.t('admin:invites.uses', { uses, maxUses })];
  if (state === 'active' && expiresAt !== null) {
    const when = formatDistanceStrict(expiresAt, now, { addSuffix: true });
    parts.push(i18n.t('admin:invites.expires', { when }));
  }
  if (state === 'active' && code === null) {
    parts.push(
      createdBy === null
        ? i18n.t('admin:invites.createdByOperator')
        : i18n.t('admin:invites.createdByOther', { alias: getAlias(createdBy) }),
    );
  } else if (state === 'active' && kind === 'contact') {
    parts.push(i18n.t('admin:invites.addsYou'));
  }
  return parts.join(' · ');
}

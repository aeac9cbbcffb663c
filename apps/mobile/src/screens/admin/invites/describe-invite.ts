import type { Invite } from '@waxwing/client';
import { getAlias } from '@waxwing/protocol';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { i18n } from '../../../i18n';

/** The code, or its first group and a mask if someone else created the invite. */
export function formatInviteCode({ code, codePrefix }: Invite): string {
  return code ?? `${codePrefix}-••••-••••`;
}

function listTerms({ code, state, expiresAt, kind, createdBy }: Invite): string[] {
  if (state !== 'active') return [];
  const parts: string[] = [];
  if (expiresAt !== null) {
    const when = formatDistanceStrict(expiresAt, Date.now(), { addSuffix: true });
    parts.push(i18n.t('admin:invites.expires', { when }));
  }
  if (code === null) {
    parts.push(
      createdBy === null
        ? i18n.t('admin:invites.createdByOperator')
        : i18n.t('admin:invites.createdByOther', { alias: getAlias(createdBy) }),
    );
  } else if (kind === 'contact') {
    parts.push(i18n.t('admin:invites.addsYou'));
  }
  return parts;
}

/** "3 of 10 used · expires in 6 days". */
export function describeInvite(invite: Invite): string {
  const { uses, maxUses } = invite;
  return [i18n.t('admin:invites.uses', { uses, maxUses }), ...listTerms(invite)].join(' · ');
}

/** Omits `uses`, which changes while people scan the code. */
export function describeSharedInvite(invite: Invite): string {
  const limit = i18n.t('admin:invites.limit', { count: invite.maxUses });
  return [limit, ...listTerms(invite)].join(' · ');
}

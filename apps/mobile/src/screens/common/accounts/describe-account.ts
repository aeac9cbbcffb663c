import { formatShortAddress, getAlias } from '@waxwing/protocol';

import { i18n } from '../../../i18n';
import type { AccountSummary } from '../../../store/useAccountSummaries';

export function getAccountName({ profile, address }: AccountSummary): string {
  if (profile !== undefined) return profile.displayName;
  return address === null ? i18n.t('accounts:row.unnamed') : getAlias(address);
}

/** Why the account cannot send or receive, or null if it can. */
function describeProblem({ account, profile }: AccountSummary): string | null {
  if (account.status !== 'ready') return i18n.t('accounts:row.unavailable');
  if (profile === undefined || profile.status === 'active') return null;
  return i18n.t(`accounts:row.${profile.status}`);
}

/** What awaits the user in an account that is not on screen, other than unread messages. */
export function listPendingItems(summary: AccountSummary): string[] {
  if (summary.isActive) return [];
  const requestCount = summary.counts?.requestCount ?? 0;
  const reportCount = summary.profile?.openReportCount ?? 0;
  return [
    describeProblem(summary),
    requestCount > 0 ? i18n.t('accounts:row.requestCount', { count: requestCount }) : null,
    reportCount > 0 ? i18n.t('accounts:switcher.reportCount', { count: reportCount }) : null,
  ].filter((item) => item !== null);
}

/** The line under an account's name. The alias distinguishes two accounts on one server. */
export function describeAccount(summary: AccountSummary): string {
  const { address } = summary;
  if (address === null) return i18n.t('accounts:row.unavailable');
  return [formatShortAddress(address), ...listPendingItems(summary)].join(' · ');
}

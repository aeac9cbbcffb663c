import { describeError, i18n } from '../../i18n';
import type { PushMethod } from '../../notifications/push-method';
import { DistributorError, type PushState } from '../../notifications/push-registration';
import type { PushDistributor } from '../../platform/interfaces';

export interface PushStatusText {
  readonly tone: 'busy' | 'working' | 'off' | 'problem';
  readonly title: string;
  readonly detail?: string;
}

export function describeDistributor({ method, name }: PushDistributor): string {
  return i18n.t(`settings:push.${method}`, { name });
}

export function describePushMethod(method: PushMethod): string {
  if (method.kind === 'distributor') return describeDistributor(method.distributor);
  return i18n.t(
    method.kind === 'background_refresh' ? 'settings:push.backgroundRefresh' : 'settings:push.none',
  );
}

/** The line under the push method's row, or null. It does not repeat the permission's hint. */
export function getPushHint({ method, phase }: PushState, isGranted?: boolean): string | null {
  if (method === null) return null;
  if (method.kind === 'background_refresh') return i18n.t('settings:push.backgroundRefreshHint');
  if (method.kind === 'distributor') {
    return phase === 'failed' ? i18n.t('settings:push.failedHint') : null;
  }
  return isGranted === false ? null : i18n.t('settings:push.closedAppHint');
}

function describeFailure({ method, error }: PushState): string {
  if (!(error instanceof DistributorError) || method?.kind !== 'distributor') {
    return describeError(error);
  }
  const { distributor } = method;
  return i18n.t(`settings:push.status.${distributor.method}Failed`, { name: distributor.name });
}

/** `host` is the account's server. */
export function describePushStatus(state: PushState, host: string): PushStatusText {
  const { method, phase } = state;
  if (method !== null && method.kind !== 'distributor') {
    const detail = i18n.t('settings:push.closedAppHint');
    return method.kind === 'disabled'
      ? { tone: 'off', title: i18n.t('settings:push.status.disabled'), detail }
      : { tone: 'problem', title: i18n.t('settings:push.status.noDistributor'), detail };
  }
  if (phase === 'updating') return { tone: 'busy', title: i18n.t('settings:push.status.updating') };
  if (phase === 'failed') {
    const title = i18n.t('settings:push.status.failed');
    return { tone: 'problem', title, detail: describeFailure(state) };
  }
  const detail = i18n.t('settings:push.status.readyDetail', { host });
  return { tone: 'working', title: i18n.t('settings:push.status.ready'), detail };
}

import type { PushDistributor, PushStatus } from '../platform/interfaces';

/** How an account learns of messages while the app is closed. */
export type PushMethod =
  | { readonly kind: 'distributor'; readonly distributor: PushDistributor }
  | { readonly kind: 'background_refresh' | 'disabled' | 'no_distributor' };

/** UnifiedPush distributors first, then FCM. */
export function sortByPreference(distributors: readonly PushDistributor[]): PushDistributor[] {
  return [
    ...distributors.filter(({ method }) => method === 'unifiedpush'),
    ...distributors.filter(({ method }) => method === 'fcm'),
  ];
}

/** Uses the distributor that the user chose while it is installed, and otherwise the preferred one. */
export function resolvePushMethod(
  { distributors, usesBackgroundRefresh }: PushStatus,
  chosenDistributorId: string | null,
  isDisabled: boolean,
): PushMethod {
  if (usesBackgroundRefresh) return { kind: 'background_refresh' };
  const distributor =
    distributors.find(({ id }) => id === chosenDistributorId) ?? sortByPreference(distributors)[0];
  if (distributor === undefined) return { kind: 'no_distributor' };
  return isDisabled ? { kind: 'disabled' } : { kind: 'distributor', distributor };
}

export function getDistributorId(method: PushMethod): string | null {
  return method.kind === 'distributor' ? method.distributor.id : null;
}

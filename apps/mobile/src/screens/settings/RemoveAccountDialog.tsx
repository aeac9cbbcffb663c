import { useMutation } from '@tanstack/react-query';
import { ClientError, hasErrorCode, type LocalAccount } from '@waxwing/client';
import { formatShortAddress } from '@waxwing/protocol';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { ConfirmDialog, showToast } from '../../components';
import { describeError, i18n } from '../../i18n';
import { revokeSubscription, wipeAccount } from '../../store/remove-account';
import { useServices } from '../../store/useServices';

interface RemoveAccountDialogProps {
  readonly account: LocalAccount;
  readonly isVisible: boolean;
  readonly onClose: () => void;
}

function describeLoss(account: LocalAccount): string {
  const address = account.status === 'ready' ? account.client.address : account.address;
  if (address === null) return i18n.t('settings:removal.messageWithoutKey');
  return i18n.t('settings:removal.message', { address: formatShortAddress(address) });
}

function getFailureReason(error: unknown): string {
  if (hasErrorCode(error, 'last_admin')) return i18n.t('settings:removal.lastAdminReason');
  if (error instanceof ClientError) return describeError(error);
  return i18n.t('settings:removal.keyUnreadable');
}

function describeFailure(error: unknown): string {
  return i18n.t('settings:removal.failedMessage', { reason: getFailureReason(error) });
}

/**
 * Deletes the account from its server, then from this phone. If the server does not delete it, the
 * dialog says why and asks again. Until then nothing has changed, so cancelling loses nothing.
 */
export function RemoveAccountDialog({
  account,
  isVisible,
  onClose,
}: RemoveAccountDialogProps): ReactElement {
  const { t } = useTranslation('settings');
  const services = useServices();
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const wipe = useMutation({
    mutationFn: () => wipeAccount(services, account.id),
    onSuccess: () => showToast(t('removal.done')),
    onError: (error) => showToast(describeError(error), 'error'),
  });

  async function leaveServer(): Promise<boolean> {
    try {
      if (failure) await revokeSubscription(account, failure.error);
      else await services.accounts.manager.deleteServerAccount(account.id);
      return true;
    } catch (error) {
      setFailure({ error });
      AccessibilityInfo.announceForAccessibility(describeFailure(error));
      return false;
    }
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      title={failure ? t('removal.failedTitle') : t('removal.title')}
      message={failure ? describeFailure(failure.error) : describeLoss(account)}
      confirmLabel={failure ? t('removal.removeFromPhone') : t('removal.action')}
      beforeConfirm={leaveServer}
      onConfirm={() => wipe.mutate()}
      onClose={() => {
        setFailure(null);
        onClose();
      }}
    />
  );
}

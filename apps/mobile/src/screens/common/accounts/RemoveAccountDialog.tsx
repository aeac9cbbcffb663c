import { useMutation } from '@tanstack/react-query';
import { ClientError, type LocalAccount } from '@waxwing/client';
import { formatShortAddress } from '@waxwing/protocol';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, showErrorToast, showToast } from '../../../components';
import { describeError, i18n } from '../../../i18n';
import { revokeSubscription, wipeAccount } from '../../../store/remove-account';
import { useServices } from '../../../store/useServices';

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

function describeDeletionError(error: unknown): string {
  if (!(error instanceof ClientError)) return i18n.t('settings:removal.keyUnreadable');
  const { code } = error;
  const hasOwnText = code === 'last_admin' || code === 'unreachable';
  return hasOwnText ? i18n.t(`settings:removal.${code}`) : describeError(error);
}

/**
 * Deletes the account from its server, then from this phone. If the server does not delete it, a
 * second dialog says why and asks again. Until then nothing has changed, so cancelling loses nothing.
 * Keep it mounted, and toggle `isVisible`.
 */
export function RemoveAccountDialog({
  account,
  ...modalProps
}: RemoveAccountDialogProps): ReactElement {
  const { t } = useTranslation('settings');
  const services = useServices();
  /** The result of `deleteFromServer`, which `continueRemoval` reads once the dialog has closed. */
  const deletionError = useRef<unknown>(null);
  const [shownError, setShownError] = useState<unknown>(null);
  const wipe = useMutation({
    mutationFn: () => wipeAccount(services, account.id),
    onSuccess: () => showToast(t('removal.done')),
    onError: showErrorToast,
  });

  async function deleteFromServer(): Promise<void> {
    deletionError.current = await services.accounts.manager.deleteServerAccount(account.id).then(
      () => null,
      (error: unknown) => error,
    );
  }

  function continueRemoval(): void {
    if (deletionError.current === null) wipe.mutate();
    else setShownError(deletionError.current);
  }

  return (
    <>
      <ConfirmDialog
        isDestructive
        title={t('removal.title')}
        message={describeLoss(account)}
        confirmLabel={t('removal.action')}
        beforeConfirm={deleteFromServer}
        onConfirm={continueRemoval}
        {...modalProps}
      />
      <ConfirmDialog
        isVisible={shownError !== null}
        isDestructive
        title={t('removal.failedTitle')}
        message={t('removal.failedMessage', { reason: describeDeletionError(shownError) })}
        confirmLabel={t('removal.removeFromPhone')}
        beforeConfirm={() => revokeSubscription(account, shownError)}
        onConfirm={() => wipe.mutate()}
        onClose={() => setShownError(null)}
      />
    </>
  );
}

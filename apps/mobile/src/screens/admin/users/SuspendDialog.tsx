import type { ServerUser } from '@waxwing/client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components';
import { formatUserName } from './describe-user';

interface SuspendDialogProps {
  /** The dialog is visible while this is not null. */
  readonly user: ServerUser | null;
  readonly closesReports?: boolean;
  readonly onClose: () => void;
  readonly onConfirm: () => void;
}

export function SuspendDialog({
  user,
  closesReports = false,
  ...callbacks
}: SuspendDialogProps): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'users.suspend' });
  return (
    <ConfirmDialog
      isVisible={user !== null}
      isDestructive
      title={t('title', { name: user ? formatUserName(user) : '' })}
      message={t(closesReports ? 'messageWithReports' : 'message')}
      confirmLabel={t('action')}
      {...callbacks}
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import type { Contact } from '@waxwing/client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, showErrorToast, showToast } from '../../../components';
import { useClient } from '../../../store/useClient';
import { formatContactName } from './describe-contact';

interface BlockDialogProps {
  /** The dialog is visible while this is not null. */
  readonly contact: Contact | null;
  readonly onClose: () => void;
  readonly onBlocked: (contact: Contact) => void;
}

/** Asks for confirmation, then blocks the contact and reports the result. */
export function BlockDialog({ contact, onClose, onBlocked }: BlockDialogProps): ReactElement {
  const { t } = useTranslation('blocked', { keyPrefix: 'blockDialog' });
  const client = useClient();
  const block = useMutation({
    mutationFn: ({ id }: Contact) => client.blocks.blockContact(id),
    onSuccess: (_result, blockedContact) => {
      showToast(t('done', { name: formatContactName(blockedContact) }));
      onBlocked(blockedContact);
    },
    onError: showErrorToast,
  });
  return (
    <ConfirmDialog
      isVisible={contact !== null}
      isDestructive
      title={t('title', { name: contact ? formatContactName(contact) : '' })}
      message={t(contact?.status === 'request' ? 'requestMessage' : 'message')}
      confirmLabel={t('confirm')}
      onClose={onClose}
      onConfirm={() => contact && block.mutate(contact)}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { Contact } from '@waxwing/client';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, showErrorToast, showToast } from '../../../components';
import { useClient } from '../../../store/useClient';
import { BlockDialog } from './BlockDialog';
import { formatContactName } from './describe-contact';

export type RequestAction = 'accept' | 'decline' | 'block' | 'report';
export type RequestOutcome = 'accepted' | 'declined' | 'blocked';
export type StartRequestAction = (action: RequestAction, contact: Contact) => void;

interface RequestActionHandlers {
  /** Stable, so that memoized rows can take it. */
  readonly startAction: StartRequestAction;
  /** Render it once, outside any list row. */
  readonly dialogs: ReactElement;
}

/** Runs the four actions on a request. Decline and Block ask first. */
export function useRequestActions(
  onDone: (outcome: RequestOutcome, contact: Contact) => void,
): RequestActionHandlers {
  const { t } = useTranslation('requests');
  const client = useClient();
  const navigation = useNavigation();
  const [contactToDecline, setContactToDecline] = useState<Contact | null>(null);
  const [contactToBlock, setContactToBlock] = useState<Contact | null>(null);

  const { mutate: acceptRequest } = useMutation({
    mutationFn: ({ id }: Contact) => client.requests.acceptRequest(id),
    onSuccess: (_result, contact) => onDone('accepted', contact),
    onError: showErrorToast,
  });
  const { mutate: declineRequest } = useMutation({
    mutationFn: ({ id }: Contact) => client.requests.declineRequest(id),
    onSuccess: (_result, contact) => {
      showToast(t('declineDialog.done'));
      onDone('declined', contact);
    },
    onError: showErrorToast,
  });

  const startAction = useCallback<StartRequestAction>(
    (action, contact) => {
      // The second tap of a double tap could land on the request that moved up in the list.
      if (!navigation.isFocused()) return;
      if (action === 'accept') acceptRequest(contact);
      else if (action === 'decline') setContactToDecline(contact);
      else if (action === 'block') setContactToBlock(contact);
      else navigation.navigate('Report', { contactId: contact.id });
    },
    [acceptRequest, navigation],
  );

  const dialogs = (
    <>
      <ConfirmDialog
        isVisible={contactToDecline !== null}
        isDestructive
        title={t('declineDialog.title', {
          name: contactToDecline ? formatContactName(contactToDecline) : '',
        })}
        message={t('declineDialog.message')}
        confirmLabel={t('decline')}
        onClose={() => setContactToDecline(null)}
        onConfirm={() => contactToDecline && declineRequest(contactToDecline)}
      />
      <BlockDialog
        contact={contactToBlock}
        onClose={() => setContactToBlock(null)}
        onBlocked={(contact) => onDone('blocked', contact)}
      />
    </>
  );
  return { startAction, dialogs };
}

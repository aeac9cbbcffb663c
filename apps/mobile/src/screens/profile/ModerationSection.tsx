import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { isBlocked, type Contact } from '@waxwing/client';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmDialog,
  ListRow,
  Section,
  showErrorToast,
  showToast,
  SwitchRow,
} from '../../components';
import { useClient } from '../../store/useClient';
import { BlockDialog } from '../common/contacts/BlockDialog';
import { formatContactName } from '../common/contacts/describe-contact';
import { useLeaveContact } from '../common/contacts/useLeaveContact';
import { useUnblockContact } from '../common/contacts/useUnblockContact';

/** Block, Report and Delete chat. */
export function ModerationSection({ contact }: { readonly contact: Contact }): ReactElement {
  const { t } = useTranslation(['profile', 'blocked']);
  const client = useClient();
  const navigation = useNavigation();
  const leaveContact = useLeaveContact(contact.id);
  const [openDialog, setOpenDialog] = useState<'block' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const unblock = useUnblockContact();
  const deleteChat = useMutation({
    mutationFn: () => client.chats.deleteChat(contact.id),
    onSuccess: () => {
      showToast(t('deleteChat.done'));
      leaveContact();
    },
    onError: showErrorToast,
  });
  const isFoundBySearch = contact.status === 'accepted' && !isBlocked(contact);
  const blockNotes = {
    none: undefined,
    blocked: t('blocked'),
    unblock_pending: t('blocked:unblockPending'),
  };
  return (
    <>
      <Section>
        <SwitchRow
          icon={Ban}
          tone="danger"
          title={t('block')}
          subtitle={blockNotes[contact.blockState]}
          isChecked={contact.blockState === 'blocked'}
          onChange={(isChecked) =>
            isChecked ? setOpenDialog('block') : unblock.mutate(contact.id)
          }
        />
        <ListRow
          icon={Flag}
          tone="danger"
          title={t('report')}
          onPress={() => navigation.navigate('Report', { contactId: contact.id })}
        />
        {contact.status !== 'declined' && (
          <ListRow
            icon={Trash}
            tone="danger"
            title={t('deleteChat.action')}
            onPress={() => setOpenDialog('delete')}
          />
        )}
      </Section>
      <BlockDialog
        contact={openDialog === 'block' ? contact : null}
        onClose={closeDialog}
        onBlocked={({ status }) => status === 'request' && leaveContact()}
      />
      <ConfirmDialog
        isVisible={openDialog === 'delete'}
        isDestructive
        title={t('deleteChat.title', { name: formatContactName(contact) })}
        message={t(isFoundBySearch ? 'deleteChat.messageForContact' : 'deleteChat.message')}
        confirmLabel={t('deleteChat.action')}
        onClose={closeDialog}
        onConfirm={deleteChat.mutate}
      />
    </>
  );
}

import type { Contact } from '@waxwing/client';
import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar, CardList, ConfirmDialog, Screen, StateView } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useBlockedContacts } from '../../store/contact-queries';
import { formatContactName } from '../common/contacts/describe-contact';
import { useUnblockContact } from '../common/contacts/useUnblockContact';
import { BlockedCard } from './BlockedCard';

export function BlockedScreen({ navigation }: ScreenProps<'Blocked'>): ReactElement {
  const { t } = useTranslation('blocked');
  const contacts = useBlockedContacts();
  const unblock = useUnblockContact();
  // Without a confirmation, a double tap would also unblock the contact that moves up in the list.
  const [selectedContact, setSelectedContact] = useState<Contact | null>(null);
  return (
    <Screen layout="list" header={<AppBar title={t('title')} onBack={navigation.goBack} />}>
      <CardList
        list={contacts}
        explanation={t('explanation')}
        errorTitle={t('loadFailed')}
        emptyState={<StateView icon={Ban} title={t('empty.title')} message={t('empty.message')} />}
        getKey={({ address }) => address}
        renderItem={({ item }) => <BlockedCard contact={item} onUnblock={setSelectedContact} />}
      />
      <ConfirmDialog
        isVisible={selectedContact !== null}
        title={t('unblockDialog.title', {
          name: selectedContact ? formatContactName(selectedContact) : '',
        })}
        message={t('unblockDialog.message')}
        confirmLabel={t('unblock')}
        onClose={() => setSelectedContact(null)}
        onConfirm={() => selectedContact && unblock.mutate(selectedContact.id)}
      />
    </Screen>
  );
}

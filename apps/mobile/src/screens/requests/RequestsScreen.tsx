import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar, CardList, Screen, StateView } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useNotificationSuppression } from '../../notifications/useNotificationSuppression';
import { useRequests } from '../../store/contact-queries';
import { useCurrentDay } from '../../store/useCurrentDay';
import { useRequestActions } from '../common/contacts/useRequestActions';
import { RequestCard } from './RequestCard';
import { RequestsMenu } from './RequestsMenu';

export function RequestsScreen({ navigation }: ScreenProps<'Requests'>): ReactElement {
  const { t } = useTranslation('requests');
  const requests = useRequests();
  const today = useCurrentDay();
  useNotificationSuppression('requests');
  const { startAction, dialogs } = useRequestActions((outcome, { id: contactId }) => {
    if (outcome !== 'accepted' || !navigation.isFocused()) return;
    // After the last request, going back from the chat leads to the chat list.
    const hasOtherRequests = requests.items?.some(({ contact }) => contact.id !== contactId);
    if (hasOtherRequests) navigation.navigate('Conversation', { contactId });
    else navigation.replace('Conversation', { contactId });
  });
  return (
    <Screen
      layout="list"
      header={<AppBar title={t('title')} onBack={navigation.goBack} actions={<RequestsMenu />} />}
    >
      <CardList
        list={requests}
        explanation={t('explanation')}
        errorTitle={t('loadFailed')}
        emptyState={
          <StateView icon={Inbox} title={t('empty.title')} message={t('empty.message')} />
        }
        getKey={({ contact }) => contact.address}
        renderItem={({ item }) => (
          <RequestCard request={item} today={today} onAction={startAction} />
        )}
      />
      {dialogs}
    </Screen>
  );
}

import { getAlias, getHost } from '@waxwing/protocol';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar, Button, Screen, StateView } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { PeerTitle } from '../common/contacts/PeerTitle';
import { useKeyCheck } from '../common/contacts/useKeyCheck';

/** Takes the place of a chat whose key does not hash to its address. No contact is stored. */
export function KeyMismatchScreen({ navigation, route }: ScreenProps<'KeyMismatch'>): ReactElement {
  const { t } = useTranslation(['newChat', 'errors']);
  const { address } = route.params;
  const keyCheck = useKeyCheck(address);
  const showConversation = (contactId: number): void => {
    navigation.popToTop();
    navigation.navigate('Conversation', { contactId });
  };
  return (
    <Screen
      layout="list"
      header={
        <AppBar onBack={navigation.goBack}>
          <PeerTitle address={address} name={getAlias(address)} />
        </AppBar>
      }
      footer={
        <Button
          variant="secondary"
          label={t('keyMismatch.checkAgain')}
          isLoading={keyCheck.isPending}
          onPress={() => keyCheck.mutate(undefined, { onSuccess: showConversation })}
        />
      }
    >
      <StateView
        icon={ShieldAlert}
        tone="danger"
        title={t('errors:key_mismatch')}
        message={t('keyMismatch.message', { host: getHost(address) })}
      />
    </Screen>
  );
}

import type { Contact } from '@waxwing/client';
import { formatShortAddress } from '@waxwing/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppBar, ErrorView, LoadingView, Screen, Touchable } from '../../components';
import { describeError, isolateText } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useConversation } from '../../store/conversation-queries';
import { radius } from '../../theme';
import { ConversationBody } from './ConversationBody';
import { PeerTitle } from './PeerTitle';

export function ConversationScreen({
  navigation,
  route: { params },
}: ScreenProps<'Conversation'>): ReactElement {
  const { t } = useTranslation('conversation');
  const { contactId } = params;
  const { data: conversation, error, refetch } = useConversation(contactId);

  function renderBody(): ReactElement {
    if (error) {
      const reload = (): void => void refetch();
      return <ErrorView title={t('loadFailed')} message={describeError(error)} onRetry={reload} />;
    }
    if (conversation === undefined) return <LoadingView />;
    return <ConversationBody key={contactId} conversation={conversation} parameters={params} />;
  }

  const header = (
    <AppBar onBack={navigation.goBack}>
      {conversation && (
        <ProfileButton
          contact={conversation.contact}
          onPress={() => navigation.navigate('Profile', { contactId })}
        />
      )}
    </AppBar>
  );
  return (
    <Screen layout="fixed" header={header}>
      {renderBody()}
    </Screen>
  );
}

interface ProfileButtonProps {
  readonly contact: Contact;
  readonly onPress: () => void;
}

function ProfileButton({ contact, onPress }: ProfileButtonProps): ReactElement {
  const { t } = useTranslation(['conversation', 'requests', 'common']);
  const { address, isVerified } = contact;
  const name = isolateText(contact.name);
  const isClaimed = contact.status !== 'accepted' && contact.name === contact.receivedName;
  const labelParts = [
    isClaimed ? t('requests:claimedNameLabel', { name }) : name,
    isVerified && t('common:verified'),
    formatShortAddress(address),
  ];
  return (
    <Touchable
      aria-label={t('openProfile', { contact: labelParts.filter(Boolean).join(', ') })}
      onPress={onPress}
      style={styles.profileButton}
    >
      <PeerTitle
        address={address}
        name={isClaimed ? t('requests:claimedName', { name }) : contact.name}
        isVerified={isVerified}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  profileButton: { justifyContent: 'center', borderRadius: radius.control },
});

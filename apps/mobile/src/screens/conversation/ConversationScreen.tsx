import type { Contact } from '@waxwing/client';
import { formatShortAddress } from '@waxwing/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppBar, ErrorView, LoadingView, Screen, Touchable } from '../../components';
import { describeError, isolateText } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useNotificationSuppression } from '../../notifications/useNotificationSuppression';
import { useConversation } from '../../store/conversation-queries';
import { radius, spacing } from '../../theme';
import { hasClaimedName } from '../common/contacts/describe-contact';
import { PeerTitle } from '../common/contacts/PeerTitle';
import { ConversationBody } from './ConversationBody';

export function ConversationScreen({
  navigation,
  route: { params },
}: ScreenProps<'Conversation'>): ReactElement {
  const { t } = useTranslation('conversation');
  const { contactId } = params;
  useNotificationSuppression(contactId);
  const query = useConversation(contactId);
  const { data: conversation, error } = query;

  function renderBody(): ReactElement {
    if (conversation) {
      return (
        <ConversationBody
          key={contactId}
          query={query}
          conversation={conversation}
          parameters={params}
        />
      );
    }
    if (error === null) return <LoadingView />;
    const reload = (): void => void query.refetch();
    return <ErrorView title={t('loadFailed')} message={describeError(error)} onRetry={reload} />;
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
  const isClaimed = hasClaimedName(contact);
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
  profileButton: { justifyContent: 'center', paddingEnd: spacing.sm, borderRadius: radius.control },
});

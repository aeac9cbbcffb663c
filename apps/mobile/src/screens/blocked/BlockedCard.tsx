import { useNavigation } from '@react-navigation/native';
import type { Contact } from '@waxwing/client';
import { getAccountId } from '@waxwing/protocol';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, Card, ListRow } from '../../components';
import { isolateText } from '../../i18n';
import { spacing, useLargeText } from '../../theme';
import { ContactSummary } from '../common/contacts/ContactSummary';
import { UnblockPendingBanner } from '../common/contacts/UnblockPendingBanner';

interface BlockedCardProps {
  readonly contact: Contact;
  readonly onUnblock: (contact: Contact) => void;
}

export const BlockedCard = memo(function BlockedCard({
  contact,
  onUnblock,
}: BlockedCardProps): ReactElement {
  const { t } = useTranslation('blocked');
  const navigation = useNavigation();
  const isLargeText = useLargeText();
  const isPending = contact.blockState === 'unblock_pending';
  return (
    <Card style={[styles.card, !isLargeText && !isPending && styles.inline]}>
      <View style={styles.person}>
        <ListRow
          leading={<Avatar accountId={getAccountId(contact.address)} size={44} />}
          title={<ContactSummary contact={contact} />}
          onPress={() => navigation.navigate('Profile', { contactId: contact.id })}
        />
      </View>
      {isPending ? (
        <UnblockPendingBanner style={styles.banner} />
      ) : (
        <Button
          variant="text"
          label={t('unblock')}
          accessibilityLabel={t('unblockLabel', { name: isolateText(contact.name) })}
          onPress={() => onUnblock(contact)}
          style={styles.button}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  inline: { flexDirection: 'row', alignItems: 'center' },
  person: { flexGrow: 1, flexShrink: 1 },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
  button: { margin: spacing.xs },
});

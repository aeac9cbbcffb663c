import type { Contact } from '@waxwing/client';
import { getAccountId } from '@waxwing/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Text } from '../../components';
import { isolateText } from '../../i18n';
import { spacing } from '../../theme';
import { formatContactName } from '../common/contacts/describe-contact';

/** The avatar and the whole name, with a line that says where the name comes from. */
export function ProfileHeader({ contact }: { readonly contact: Contact }): ReactElement {
  const { t } = useTranslation('profile');
  const describeName = ({ nickname, receivedName }: Contact): string => {
    if (receivedName === null) return t('noName');
    if (nickname === null) return t('ownChoice');
    return t('receivedName', { name: isolateText(receivedName) });
  };
  return (
    <View style={styles.header}>
      <View style={styles.avatar}>
        <Avatar accountId={getAccountId(contact.address)} size={84} />
      </View>
      <Text role="heading" variant="title" align="center">
        {formatContactName(contact)}
      </Text>
      <Text variant="note" color="textSecondary" align="center">
        {describeName(contact)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2 },
  avatar: { alignItems: 'center', marginBottom: spacing.sm },
});

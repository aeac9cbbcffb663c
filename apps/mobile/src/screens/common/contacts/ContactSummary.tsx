import type { Contact } from '@waxwing/client';
import { formatShortAddress } from '@waxwing/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContactName, Text } from '../../../components';
import { isolateText } from '../../../i18n';

/** Whether `contact.name` is only what a sender who has not been accepted calls themself. */
export function hasClaimedName({ status, nickname, receivedName }: Contact): boolean {
  return status !== 'accepted' && nickname === null && receivedName !== null;
}

/** A name, quoted if it is only a claim, above the short address. The host is never truncated. */
export function ContactSummary({ contact }: { readonly contact: Contact }): ReactElement {
  const { t } = useTranslation('requests');
  const name = hasClaimedName(contact)
    ? t('claimedName', { name: isolateText(contact.name) })
    : contact.name;
  return (
    <View style={styles.summary}>
      <ContactName name={name} isVerified={contact.isVerified} />
      <Text variant="caption" font="mono" color="textSecondary">
        {formatShortAddress(contact.address)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { flexShrink: 1, minWidth: 0, gap: 2 } });

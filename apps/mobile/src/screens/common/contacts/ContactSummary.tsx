import type { Contact } from '@waxwing/client';
import { formatShortAddress } from '@waxwing/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContactName, Text } from '../../../components';
import { formatContactName } from './describe-contact';

/** A name, quoted if it is only a claim, above the short address. The host is never truncated. */
export function ContactSummary({ contact }: { readonly contact: Contact }): ReactElement {
  return (
    <View style={styles.summary}>
      <ContactName name={formatContactName(contact)} isVerified={contact.isVerified} />
      <Text variant="caption" font="mono" color="textSecondary">
        {formatShortAddress(contact.address)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { flexShrink: 1, minWidth: 0, gap: 2 } });

import { formatShortAddress, getAccountId } from '@waxwing/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, ContactName, Text } from '../../../components';
import { spacing } from '../../../theme';

/** Two lines have to fit the app bar. */
const MAX_TITLE_SCALE = 1.3;

interface PeerTitleProps {
  readonly address: string;
  readonly name: string;
  readonly isVerified?: boolean;
}

/** A person in the app bar. */
export function PeerTitle({ address, ...nameProps }: PeerTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <Avatar accountId={getAccountId(address)} size={38} />
      <View style={styles.names}>
        <ContactName {...nameProps} maxFontSizeMultiplier={MAX_TITLE_SCALE} />
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {formatShortAddress(address)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
});

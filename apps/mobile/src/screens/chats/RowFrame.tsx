import type { Contact } from '@waxwing/client';
import { getAccountId } from '@waxwing/protocol';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, ContactName, Text, Touchable } from '../../components';
import { spacing, useLargeText } from '../../theme';

interface RowFrameProps {
  readonly contact: Contact;
  readonly time: string;
  readonly isUnread?: boolean;
  readonly onPress: () => void;
  /** Icons and badges. They follow `children`, or the time with large text. */
  readonly markers?: ReactNode;
  /** The line under the name. */
  readonly children: ReactNode;
}

/** The layout of a chat and of a search result: avatar, name, time and a second line. */
export function RowFrame({
  contact,
  time,
  isUnread = false,
  onPress,
  markers,
  children,
}: RowFrameProps): ReactElement {
  const isLargeText = useLargeText();
  const timeText = (
    <Text
      variant="caption"
      font={isUnread ? 'semibold' : 'regular'}
      color={isUnread ? 'accentText' : 'textSecondary'}
      style={isLargeText && rowStyles.fill}
    >
      {time}
    </Text>
  );
  return (
    <Touchable onPress={onPress} style={[rowStyles.row, isLargeText && styles.topAligned]}>
      <Avatar accountId={getAccountId(contact.address)} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <ContactName name={contact.name} isVerified={contact.isVerified} />
          {!isLargeText && timeText}
        </View>
        <View style={styles.line}>
          {children}
          {!isLargeText && markers}
        </View>
        {isLargeText && (
          <View style={styles.line}>
            {timeText}
            {markers}
          </View>
        )}
      </View>
    </Touchable>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 11,
  },
  /** For a text that takes the free width of a row. */
  fill: { flex: 1, minWidth: 0, textAlign: 'left' },
});

const styles = StyleSheet.create({
  topAligned: { alignItems: 'flex-start' },
  texts: { flex: 1, gap: 3 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 21 },
});

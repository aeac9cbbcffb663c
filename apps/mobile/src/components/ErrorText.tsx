import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, typography, useFontScale } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** An inline error, which screen readers announce when it appears. */
export function ErrorText({ message }: { readonly message: string }): ReactElement {
  useAnnouncement(message);
  const firstLineHeight = typography.note.lineHeight * useFontScale();
  return (
    <View accessible role="alert" style={styles.row}>
      <View style={[styles.icon, { height: firstLineHeight }]}>
        <Icon icon={CircleAlert} size={16} color="danger" />
      </View>
      <Text variant="note" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  icon: { justifyContent: 'center' },
  message: { flex: 1, minWidth: 0 },
});

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** An inline error, which screen readers announce when it appears. */
export function ErrorText({ message }: { readonly message: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View accessible role="alert" style={styles.row}>
      <View style={styles.icon}>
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
  icon: { paddingTop: 2 },
  message: { flex: 1, minWidth: 0 },
});

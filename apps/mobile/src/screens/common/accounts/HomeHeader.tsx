import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, ToastClearance } from '../../../components';
import { spacing, useLargeText, useTheme, type ColorName } from '../../../theme';
import { AccountSwitcher } from './AccountSwitcher';

interface HomeHeaderProps {
  /** Null if the account's key could not be read. */
  readonly host: string | null;
  /** Null for a working connection, which needs no words. */
  readonly status: string | null;
  readonly statusColor: ColorName;
}

export function HomeHeader({ host, status, statusColor }: HomeHeaderProps): ReactElement {
  const { t } = useTranslation('chats');
  const { colors } = useTheme();
  const parts = [status, host].filter((part) => part !== null);
  // With large text, only one part fits the line.
  const subtitle = useLargeText() ? parts[0] : parts.join(' · ');
  return (
    <ToastClearance replacesAppBar style={styles.header}>
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {t('title')}
        </Text>
        <View style={styles.status}>
          <View style={[styles.indicator, { backgroundColor: colors[statusColor] }]} />
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.texts}>
            {subtitle}
          </Text>
        </View>
      </View>
      <AccountSwitcher />
    </ToastClearance>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  texts: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  indicator: { width: 7, height: 7, borderRadius: 1 },
});

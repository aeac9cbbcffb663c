import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Icon, Text, Touchable } from '../../../components';
import { useAccountProfile } from '../../../store/account-queries';
import { useClient } from '../../../store/useClient';
import { radius, spacing, useLargeText } from '../../../theme';

/** Opens the inbox. With large text it is an icon, which leaves room for the server's name. */
export function ReportsButton(): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'reports' });
  const navigation = useNavigation();
  const isLargeText = useLargeText();
  const count = useAccountProfile(useClient()).data?.openReportCount ?? 0;
  return (
    <Touchable
      aria-label={count > 0 ? t('openWithCount', { count }) : t('title')}
      onPress={() => navigation.navigate('Reports')}
      style={styles.button}
    >
      {isLargeText ? (
        <Icon icon={Flag} color="textPrimary" />
      ) : (
        <Text variant="preview" font="semibold">
          {t('title')}
        </Text>
      )}
      <Badge count={count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
});

import type { ServerInfo } from '@waxwing/client';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card, ContactName, Icon, Tag, Text, useAnnouncement } from '../../components';
import { spacing, useLargeText, useTheme } from '../../theme';

interface ServerCardProps {
  readonly host: string;
  /** Undefined while the request is pending. */
  readonly info: ServerInfo | undefined;
}

/** The name and the registration policy that a server reports. */
export function ServerCard({ host, info }: ServerCardProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  useAnnouncement(info ? `${t('server.found')}, ${t(`policy.${info.registrationPolicy}`)}` : null);
  return (
    <Card accessible style={styles.card}>
      {info === undefined ? (
        <>
          <ActivityIndicator aria-hidden color={colors.accentText} />
          <Text variant="preview" color="textSecondary" style={styles.details}>
            {t('server.checking', { host })}
          </Text>
        </>
      ) : (
        <>
          <Icon icon={Server} color="accentText" />
          <View style={[styles.details, isLargeText ? styles.stacked : styles.inline]}>
            <View style={styles.names}>
              <ContactName name={info.name} numberOfLines={2} />
              <Text variant="caption" color="textSecondary">
                {t('server.found')}
              </Text>
            </View>
            <Tag
              label={t(`policy.${info.registrationPolicy}`)}
              color={info.registrationPolicy === 'closed' ? 'warning' : 'textPrimary'}
            />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', minHeight: 64, paddingVertical: spacing.md },
  details: { flex: 1, minWidth: 0, gap: spacing.sm },
  inline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stacked: { alignItems: 'flex-start' },
  names: { flexShrink: 1, maxWidth: '100%' },
});

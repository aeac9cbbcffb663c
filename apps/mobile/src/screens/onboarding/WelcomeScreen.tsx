import Link from 'lucide-react-native/icons/link';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Banner, Button, Logo, Screen, Text } from '../../components';
import { findPendingContact } from '../../navigation/route-requests';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../store/useServices';
import { fonts, spacing } from '../../theme';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation('onboarding');
  const hasPendingContact = useStore(useServices().routes.queue, findPendingContact) !== null;
  return (
    <Screen
      isBrand
      contentStyle={styles.content}
      footer={
        <>
          <Button label={t('welcome.connect')} onPress={() => navigation.navigate('Connect')} />
          <Button
            variant="secondary"
            icon={ScanLine}
            label={t('scanInvite')}
            onPress={() => navigation.navigate('Scanner', { purpose: 'invite' })}
          />
        </>
      }
    >
      <Logo />
      <Text role="heading" variant="display" style={styles.wordmark}>
        {t('welcome.wordmark')}
      </Text>
      <Text variant="appBar" color="textSecondary" style={styles.tagline}>
        {t('welcome.tagline')}
      </Text>
      {hasPendingContact && (
        <Banner
          tone="info"
          icon={Link}
          message={t('welcome.pendingContact')}
          style={styles.banner}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.sm, paddingHorizontal: 28 },
  wordmark: { marginTop: spacing.sm },
  tagline: { fontFamily: fonts.regular, lineHeight: 28 },
  banner: { marginTop: spacing.lg },
});

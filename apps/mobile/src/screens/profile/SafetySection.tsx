import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ContactProfile } from '@waxwing/client';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  Icon,
  SafetyNumber,
  SectionLabel,
  showErrorToast,
  Text,
} from '../../components';
import { useClient } from '../../store/useClient';
import { spacing } from '../../theme';

/** The safety number, and the two ways to verify it. */
export function SafetySection({ profile }: { readonly profile: ContactProfile }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const client = useClient();
  const navigation = useNavigation();
  const { id: contactId, isVerified, safetyNumber } = profile;
  const setVerified = useMutation({
    mutationFn: (value: boolean) => client.contacts.setVerified(contactId, value),
    onError: showErrorToast,
  });
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <SectionLabel>{t('safety.title')}</SectionLabel>
        <View style={styles.status}>
          {isVerified && <Icon icon={ShieldCheck} size={16} color="accentText" />}
          <Text
            variant="caption"
            font="semibold"
            color={isVerified ? 'accentText' : 'textSecondary'}
          >
            {isVerified ? t('common:verified') : t('safety.unverified')}
          </Text>
        </View>
      </View>
      {safetyNumber !== null && <SafetyNumber digits={safetyNumber} />}
      <Text variant="caption" color="textSecondary">
        {t(safetyNumber === null ? 'safety.unavailable' : 'safety.explanation')}
      </Text>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          isCompact
          label={t('safety.scan')}
          onPress={() => navigation.navigate('Scanner', { purpose: 'verification', contactId })}
          style={styles.button}
        />
        {(safetyNumber !== null || isVerified) && (
          <Button
            variant="secondary"
            isCompact
            label={t(isVerified ? 'safety.clearVerified' : 'safety.markVerified')}
            onPress={() => setVerified.mutate(!isVerified)}
            style={styles.button}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

import { useMutation } from '@tanstack/react-query';
import { formatLink, getAccountId, getAlias } from '@waxwing/protocol';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddressText, Avatar, Button, QrCode, showToast, Text } from '../../components';
import { isolateText } from '../../i18n';
import { useAccountProfile } from '../../store/account-queries';
import { useClient } from '../../store/useClient';
import { useServices } from '../../store/useServices';
import { spacing, useLargeText } from '../../theme';
import { BrandScreen } from '../common/BrandScreen';

/** The active account's address, in the forms that another person can use. */
export function IdentityScreen(): ReactElement {
  const { t } = useTranslation('identity');
  const { clipboard, sharing } = useServices().platform;
  const isLargeText = useLargeText();
  const client = useClient();
  const { address } = client;
  const profile = useAccountProfile(client).data;
  const link = formatLink({ kind: 'contact', address });

  const share = useMutation({
    mutationFn: () => sharing.shareText(t('shareText', { link })),
    onError: () => showToast(t('shareFailed'), 'error'),
  });

  function copyAddress(): void {
    clipboard.copyText(address);
    showToast(t('copied'));
  }

  const copyButton = (
    <Button variant="secondary" icon={Copy} label={t('copyAddress')} onPress={copyAddress} />
  );

  // With large text, a second button in the footer would cover part of the QR code.
  return (
    <BrandScreen
      footer={
        <>
          {!isLargeText && copyButton}
          <Button
            icon={Share}
            label={t('share')}
            isLoading={share.isPending}
            onPress={share.mutate}
          />
        </>
      }
    >
      <View style={styles.heading}>
        {!isLargeText && <Avatar accountId={getAccountId(address)} size={72} />}
        <View style={styles.names}>
          <Text role="heading" variant="title" align="center">
            {profile ? isolateText(profile.displayName) : t('title')}
          </Text>
          <Text variant="preview" color="textSecondary" align="center">
            {t('alias')}{' '}
            <Text variant="preview" font="medium" color="accentText">
              {getAlias(address)}
            </Text>
          </Text>
        </View>
      </View>
      <QrCode value={link} label={t('qrCode')} />
      <AddressText address={address} align="center" />
      {isLargeText && copyButton}
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.md },
  names: { alignSelf: 'stretch', gap: 2 },
});

import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { AppBar, Button, ErrorView, Screen, showToast, StateView } from '../../components';
import { describeError } from '../../i18n';
import { useClient } from '../../store/useClient';
import { CodeScanner } from './CodeScanner';

/** Compares a scanned code with a contact's address, and marks the contact as verified on a match. */
export function VerificationScanner({ contactId }: { readonly contactId: number }): ReactElement {
  const { t } = useTranslation('scanner');
  const client = useClient();
  const navigation = useNavigation();
  const { data, error, mutate, reset } = useMutation({
    mutationFn: (address: string) => client.contacts.verifyScannedCode(contactId, address),
    onSuccess: (result) => {
      if (result === 'match') {
        showToast(t('match'));
        if (navigation.isFocused()) navigation.goBack();
      } else {
        AccessibilityInfo.announceForAccessibility(t('mismatch.title'));
      }
    },
  });

  if (error === null && (data === undefined || data === 'match')) {
    return <CodeScanner purpose="verification" onCode={mutate} onFallback={navigation.goBack} />;
  }
  return (
    <Screen
      isBrand
      layout="list"
      header={<AppBar title={t('verification.title')} onBack={navigation.goBack} />}
    >
      {error ? (
        <ErrorView title={t('saveFailed')} message={describeError(error)} onRetry={reset} />
      ) : (
        <StateView
          icon={ShieldX}
          tone="danger"
          title={t('mismatch.title')}
          message={t('mismatch.message')}
        >
          <Button variant="secondary" label={t('mismatch.scanAgain')} onPress={reset} />
        </StateView>
      )}
    </Screen>
  );
}

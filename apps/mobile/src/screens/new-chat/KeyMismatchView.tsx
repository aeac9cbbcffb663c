import { useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '@waxwing/client';
import { getHost } from '@waxwing/protocol';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, showToast, StateView } from '../../components';
import { describeError } from '../../i18n';
import { useClient } from '../../store/useClient';
import { spacing } from '../../theme';

interface KeyMismatchViewProps {
  readonly address: string;
  /** Called when a new key bundle has passed the key check, and the chat is open. */
  readonly onMatch: (contactId: number) => void;
}

/** The refusal of a key that does not hash to its address. It fills a screen with a fixed layout. */
export function KeyMismatchView({ address, onMatch }: KeyMismatchViewProps): ReactElement {
  const { t } = useTranslation(['newChat', 'errors']);
  const client = useClient();
  const check = useMutation({
    mutationFn: () => client.peers.openChat(address),
    onError: (error) => {
      const isUnchanged = hasErrorCode(error, 'key_mismatch');
      showToast(isUnchanged ? t('keyMismatch.unchanged') : describeError(error), 'error');
    },
  });
  return (
    <>
      <StateView
        icon={ShieldAlert}
        tone="danger"
        title={t('errors:key_mismatch')}
        message={t('keyMismatch.message', { host: getHost(address) })}
      />
      <Button
        variant="secondary"
        label={t('keyMismatch.checkAgain')}
        isLoading={check.isPending}
        onPress={() => check.mutate(undefined, { onSuccess: onMatch })}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.gutter, marginVertical: spacing.md },
});

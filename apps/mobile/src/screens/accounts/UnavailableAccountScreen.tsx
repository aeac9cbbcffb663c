import { useMutation } from '@tanstack/react-query';
import type { LocalAccount } from '@waxwing/client';
import { getHost } from '@waxwing/protocol';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, showToast, StateView } from '../../components';
import { getActiveAccount } from '../../store/accounts-store';
import { useServices } from '../../store/useServices';
import { HomeHeader } from '../common/accounts/HomeHeader';
import { RemoveAccountDialog } from '../common/accounts/RemoveAccountDialog';
import { SwitchAccountButtons } from './SwitchAccountButtons';

const REASONS = {
  storage_unreadable: { icon: Lock, tone: 'warning', canRetry: true },
  keychain_locked: { icon: Lock, tone: 'warning', canRetry: true },
  key_missing: { icon: KeyRound, tone: 'danger', canRetry: false },
  database_missing: { icon: DatabaseZap, tone: 'danger', canRetry: false },
  database_unreadable: { icon: DatabaseZap, tone: 'danger', canRetry: true },
} as const;

interface UnavailableAccountScreenProps {
  /** Null if storage could not be read, so that it is unknown whether accounts exist. */
  readonly account: Exclude<LocalAccount, { status: 'ready' }> | null;
}

/** Explains why an account cannot be opened. Nothing is deleted unless the user confirms it. */
export function UnavailableAccountScreen({ account }: UnavailableAccountScreenProps): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const { accounts } = useServices();
  const [isRemoving, setIsRemoving] = useState(false);
  const reason = account?.status ?? 'storage_unreadable';
  const { icon, tone, canRetry } = REASONS[reason];

  const retry = useMutation({
    mutationFn: async () => {
      await accounts.loadAccounts();
      const state = accounts.state.getState();
      if (state.phase === 'failed' || getActiveAccount(state)?.status === reason) {
        showToast(t('unavailable.stillUnavailable'), 'error');
      }
    },
  });
  // A locked keychain is usually temporary, so removal is offered only after a retry has failed.
  const canRemove = account !== null && (reason !== 'keychain_locked' || !retry.isIdle);

  return (
    <Screen
      layout="list"
      header={
        account !== null && (
          <HomeHeader
            host={account.address && getHost(account.address)}
            status={t('row.unavailable')}
            statusColor={tone}
          />
        )
      }
    >
      <StateView
        icon={icon}
        tone={tone}
        title={t(`unavailable.${reason}.title`)}
        message={t(`unavailable.${reason}.message`)}
      >
        {canRetry && (
          <Button label={t('common:tryAgain')} isLoading={retry.isPending} onPress={retry.mutate} />
        )}
        <SwitchAccountButtons />
        {canRemove && (
          <Button
            variant={canRetry ? 'dangerText' : 'danger'}
            label={t('unavailable.remove')}
            onPress={() => setIsRemoving(true)}
          />
        )}
      </StateView>
      {account !== null && (
        <RemoveAccountDialog
          account={account}
          isVisible={isRemoving}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Screen>
  );
}

import { useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '@waxwing/client';
import { getHost } from '@waxwing/protocol';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import {
  AddressText,
  AppBar,
  Button,
  Card,
  DiscardGuard,
  Screen,
  showToast,
  Text,
} from '../../components';
import { describeError } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useClient } from '../../store/useClient';
import { findJoinLink, isInviteError } from '../common/accounts/account-form';
import { InviteCodeField } from '../common/accounts/InviteCodeField';

/** Registers the same key with a server that no longer has the account. */
export function RegisterAgainScreen({ navigation }: ScreenProps<'RegisterAgain'>): ReactElement {
  const { t } = useTranslation('accounts');
  const client = useClient();
  const [inviteCode, setInviteCode] = useState('');
  const inviteField = useRef<TextInput>(null);

  const { mutate, reset, error, isPending, isSuccess } = useMutation({
    mutationFn: () =>
      client.account.registerAccount(findJoinLink(inviteCode)?.inviteCode ?? inviteCode),
    onSuccess: () => {
      client.retryNow();
      showToast(t('registerAgain.success'));
    },
    // The field and its error may be out of view.
    onError: (cause) => isInviteError(cause) && inviteField.current?.focus(),
  });
  const submitForm = (): void => {
    if (!isPending) mutate();
  };

  // After the render that turns the discard guard off.
  useEffect(() => {
    if (isSuccess) navigation.popToTop();
  }, [isSuccess, navigation]);

  const errorMessage = hasErrorCode(error, 'registration_closed')
    ? t('registerAgain.closed')
    : error && describeError(error);

  return (
    <Screen
      header={<AppBar title={t('registerAgain.title')} onBack={navigation.goBack} />}
      error={isInviteError(error) ? null : errorMessage}
      footer={
        <Button label={t('registerAgain.title')} isLoading={isPending} onPress={submitForm} />
      }
    >
      <Text color="textSecondary">
        {t('registerAgain.explanation', { host: getHost(client.address) })}
      </Text>
      <Card>
        <AddressText address={client.address} />
      </Card>
      <InviteCodeField
        ref={inviteField}
        value={inviteCode}
        hint={t('registerAgain.inviteHint')}
        error={isInviteError(error) ? errorMessage : null}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
        onChangeText={(text) => {
          setInviteCode(text);
          reset();
        }}
      />
      <DiscardGuard
        hasUnsavedText={inviteCode.trim() !== '' && !isSuccess}
        title={t('registerAgain.discardTitle')}
        message={t('registerAgain.discardMessage')}
      />
    </Screen>
  );
}

import { cleanName, formatShortAddress, MAX_NAME_LENGTH } from '@waxwing/protocol';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, DiscardGuard, Icon, Text, TextField } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { validateDisplayName, validateInviteCode } from '../common/accounts/account-form';
import { InviteCodeField } from '../common/accounts/InviteCodeField';
import { BrandScreen } from '../common/BrandScreen';
import { ServerFields } from './ServerFields';
import { useConnectForm } from './useConnectForm';

/** Creates the first account, or another one. */
export function ConnectScreen({ navigation, route }: ScreenProps<'Connect'>): ReactElement {
  const { t } = useTranslation('onboarding');
  const state = useConnectForm();
  const { form, invite, serverInfo, isSubmitting } = state;
  const { errors, dirtyFields } = form.formState;
  const discardKey = isSubmitting ? 'discardWhileCreating' : 'discard';

  const link = route.params?.link;
  const consumeLink = useEffectEvent((text: string) => {
    state.applyLink(text);
    // Scanning the same code again must count as a change.
    navigation.setParams({ link: undefined });
  });
  useEffect(() => {
    if (link !== undefined) consumeLink(link);
  }, [link]);

  function getInviteHint(inviteCode: string): string | undefined {
    if (invite?.contactAddress) {
      return t('inviteCode.contactHint', { address: formatShortAddress(invite.contactAddress) });
    }
    const policy = serverInfo?.registrationPolicy ?? 'open';
    return inviteCode === '' ? t(`inviteCode.hint.${policy}`) : undefined;
  }

  function describeInviteError(message: string): string {
    const isOptional =
      serverInfo?.registrationPolicy === 'open' && form.getValues('inviteCode') !== '';
    return isOptional ? t('inviteCode.notNeeded', { message }) : message;
  }

  return (
    <BrandScreen
      error={errors.root?.message}
      footer={<Button label={t('create')} isLoading={isSubmitting} onPress={state.submitForm} />}
    >
      <Text role="heading" variant="title">
        {t('title')}
      </Text>
      <ServerFields state={state} />
      <Controller
        control={form.control}
        name="inviteCode"
        rules={{ validate: validateInviteCode }}
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <InviteCodeField
            ref={ref}
            value={value}
            hint={getInviteHint(value)}
            error={fieldState.error?.message && describeInviteError(fieldState.error.message)}

            enterKeyHint="next"
            submitBehavior="submit"
            onFocus={state.confirmTypedServer}
            onChangeText={(text) => state.applyPastedLink(value, text) || onChange(text)}
            onSubmitEditing={() => form.setFocus('displayName')}
          />
        )}
      />
      <Controller
        control={form.control}
        name="displayName"
        rules={{ validate: validateDisplayName }}
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            ref={ref}
            label={t('name.label')}
            value={value}
            error={fieldState.error?.message}
            characterLimit={MAX_NAME_LENGTH}
            countedText={cleanName(value)}

            autoCapitalize="words"
            autoCorrect={false}
            // Done only closes the keyboard, which may be covering the warning below.
            enterKeyHint="done"
            onFocus={state.confirmTypedServer}
            onChangeText={onChange}
          />
        )}
      />
      <View style={styles.warning}>
        <Icon icon={KeyRound} size={20} color="warning" />
        <Text variant="note" color="textSecondary" style={styles.warningText}>
          {t('lostPhoneWarning')}
        </Text>
      </View>
      <DiscardGuard
        // A field that a link has filled in is not dirty.
        hasUnsavedText={Object.values(dirtyFields).includes(true)}
        title={t(`${discardKey}.title`)}
        message={t(`${discardKey}.message`)}
      />
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  warning: { flexDirection: 'row', gap: spacing.md },
  warningText: { flex: 1 },
});

import { StackActions, useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, TextField } from '../../components';
import { validateServer } from '../common/accounts/account-form';
import { ExistingAccountNotice } from './ExistingAccountNotice';
import { ServerCard } from './ServerCard';
import type { ConnectForm } from './useConnectForm';

/** The server's address, with what is known about that server under it. */
export function ServerFields({ state }: { readonly state: ConnectForm }): ReactElement {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const { form, host, invite, lookupStatus, serverInfo, isSubmitting } = state;
  // "Server found" would contradict any error here but that of a closed server.
  const hasConflictingError =
    form.formState.errors.server !== undefined && serverInfo?.registrationPolicy !== 'closed';
  const showsCard =
    lookupStatus === 'pending' || (lookupStatus === 'success' && !hasConflictingError);
  return (
    <View style={styles.fields}>
      <Controller
        control={form.control}
        name="server"
        rules={{ validate: validateServer }}
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            ref={ref}
            label={t('server.label')}
            placeholder={t('server.placeholder')}
            hint={value === '' ? t('server.hint') : undefined}
            value={value}
            error={fieldState.error?.message ?? state.lookupError}

            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onChangeText={(text) => state.applyPastedLink(value, text) || onChange(text)}
            onSubmitEditing={() => {
              if (lookupStatus === 'error') state.lookUpServer();
              form.setFocus('inviteCode');
            }}
            action={{
              icon: ScanLine,
              label: t('scanInvite'),
              isDisabled: isSubmitting,
              onPress: () => navigation.navigate('Scanner', { purpose: 'invite' }),
            }}
          />
        )}
      />
      {invite !== null && lookupStatus === 'idle' && (
        <Banner
          tone="info"
          icon={Server}
          message={t('server.unchecked')}
          action={{ label: t('server.check'), onPress: state.lookUpServer }}
        />
      )}
      {host !== null && showsCard && <ServerCard host={host} info={serverInfo} />}
      {invite !== null && (
        <ExistingAccountNotice
          invite={invite}
          onLeave={() => navigation.dispatch(StackActions.popToTop())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: 10 } });

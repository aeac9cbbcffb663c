import { cleanName, MAX_NAME_LENGTH } from '@waxwing/protocol';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppBar, Button, DiscardGuard, Screen, showToast, TextField } from '../../components';
import { describeError } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useAccountProfile } from '../../store/account-queries';
import { useClient } from '../../store/useClient';
import { validateDisplayName } from '../common/accounts/account-form';
import { QueryFallback } from '../common/QueryFallback';

interface DisplayNameFormProps {
  readonly savedName: string;
  readonly header: ReactElement;
  readonly onSaved: () => void;
}

function DisplayNameForm({ savedName, header, onSaved }: DisplayNameFormProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const client = useClient();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { name: savedName },
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = formState;
  const { field, fieldState } = useController({
    control,
    name: 'name',
    rules: { validate: validateDisplayName },
  });

  const submitForm = handleSubmit(async ({ name }) => {
    try {
      await client.account.setDisplayName(name);
      showToast(t('displayName.saved'));
    } catch (error) {
      setError('name', { message: describeError(error) });
    }
  });

  // An effect, so that the guard against leaving has been lifted first.
  useEffect(() => {
    if (isSubmitSuccessful) onSaved();
  }, [isSubmitSuccessful, onSaved]);

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('common:save')}
          isLoading={isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      <TextField
        label={t('displayName.label')}
        hint={t('displayName.hint')}
        value={field.value}
        error={fieldState.error?.message}
        characterLimit={MAX_NAME_LENGTH}
        countedText={cleanName(field.value)}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitForm()}
      />
      <DiscardGuard
        hasUnsavedText={isDirty && !isSubmitSuccessful}
        title={t('displayName.discardTitle')}
        message={t('displayName.discardMessage')}
      />
    </Screen>
  );
}

export function DisplayNameScreen({ navigation }: ScreenProps<'DisplayName'>): ReactElement {
  const { t } = useTranslation('settings');
  const profile = useAccountProfile(useClient());
  const header = <AppBar title={t('displayName.title')} onBack={navigation.goBack} />;
  if (profile.data) {
    return (
      <DisplayNameForm
        savedName={profile.data.displayName}
        header={header}
        onSaved={navigation.goBack}
      />
    );
  }
  return (
    <Screen header={header} layout="list">
      <QueryFallback query={profile} errorTitle={t('displayName.loadFailed')} />
    </Screen>
  );
}

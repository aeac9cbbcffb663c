import { useNavigation } from '@react-navigation/native';
import type { ContactProfile } from '@waxwing/client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar, ErrorView, LoadingView, Screen } from '../../../components';
import { describeError } from '../../../i18n';
import { useContactProfile } from '../../../store/contact-queries';

interface ProfileLoaderProps {
  readonly contactId: number;
  readonly children: (profile: ContactProfile) => ReactElement;
}

/** Draws a loading or error screen until the first read succeeds. A later failure keeps the form. */
export function ProfileLoader({ contactId, children }: ProfileLoaderProps): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { data, error, refetch } = useContactProfile(contactId);
  if (data !== undefined) return children(data);
  return (
    <Screen layout="list" header={<AppBar onBack={navigation.goBack} />}>
      {error ? (
        <ErrorView
          title={t('loadFailed')}
          message={describeError(error)}
          onRetry={() => void refetch()}
        />
      ) : (
        <LoadingView />
      )}
    </Screen>
  );
}

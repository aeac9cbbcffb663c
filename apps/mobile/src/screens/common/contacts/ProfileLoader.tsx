import { useNavigation } from '@react-navigation/native';
import type { ContactProfile } from '@waxwing/client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar, Screen } from '../../../components';
import { useContactProfile } from '../../../store/contact-queries';
import { QueryFallback } from '../QueryFallback';

interface ProfileLoaderProps {
  readonly contactId: number;
  /** The title in the app bar of the screen that `children` draws, if it has one. */
  readonly title?: string;
  readonly children: (profile: ContactProfile) => ReactElement;
}

/** Draws a loading or error screen until the first read succeeds. A later failure keeps the form. */
export function ProfileLoader({ contactId, title, children }: ProfileLoaderProps): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const query = useContactProfile(contactId);
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen layout="list" header={<AppBar title={title} onBack={navigation.goBack} />}>
      <QueryFallback query={query} errorTitle={t('loadFailed')} />
    </Screen>
  );
}

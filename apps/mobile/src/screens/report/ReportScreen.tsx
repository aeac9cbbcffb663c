import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { ProfileLoader } from '../common/contacts/ProfileLoader';
import { ReportForm } from './ReportForm';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation('report');
  return (
    <ProfileLoader contactId={route.params.contactId} title={t('title')}>
      {(profile) => <ReportForm key={profile.id} contact={profile} />}
    </ProfileLoader>
  );
}

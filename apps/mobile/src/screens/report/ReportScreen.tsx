import type { ReactElement } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { ProfileLoader } from '../common/contacts/ProfileLoader';
import { ReportForm } from './ReportForm';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  return (
    <ProfileLoader contactId={route.params.contactId}>
      {(profile) => <ReportForm key={profile.id} contact={profile} />}
    </ProfileLoader>
  );
}

import { isBlocked, type ContactProfile } from '@waxwing/client';
import Inbox from 'lucide-react-native/icons/inbox';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar, Banner, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { LookAlikeWarning } from '../common/contacts/LookAlikeWarning';
import { ProfileLoader } from '../common/contacts/ProfileLoader';
import { IdentitySection } from './IdentitySection';
import { ModerationSection } from './ModerationSection';
import { ProfileHeader } from './ProfileHeader';
import { SafetySection } from './SafetySection';

function ProfileNotices({ profile }: { readonly profile: ContactProfile }): ReactElement {
  const { t } = useTranslation(['profile', 'errors']);
  const isOpenRequest = profile.status === 'request' && !isBlocked(profile);
  return (
    <>
      {profile.hasKeyMismatch && (
        <Banner icon={ShieldAlert} tone="danger" message={t('errors:key_mismatch')} />
      )}
      {isOpenRequest && <Banner icon={Inbox} tone="info" message={t('request')} />}
      {!profile.isVerified && <LookAlikeWarning lookAlike={profile.lookAlike} />}
    </>
  );
}

export function ProfileScreen({ navigation, route }: ScreenProps<'Profile'>): ReactElement {
  return (
    <ProfileLoader contactId={route.params.contactId}>
      {(profile) => (
        <Screen key={profile.id} header={<AppBar onBack={navigation.goBack} />}>
          <ProfileHeader contact={profile} />
          <ProfileNotices profile={profile} />
          <IdentitySection contact={profile} />
          <SafetySection profile={profile} />
          <ModerationSection contact={profile} />
        </Screen>
      )}
    </ProfileLoader>
  );
}

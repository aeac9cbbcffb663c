import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { getHost } from '@waxwing/protocol';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components';
import { useAccountProfile } from '../../store/account-queries';
import { useAutomaticAdminReload } from '../../store/admin-queries';
import { useClient } from '../../store/useClient';
import { isStaff } from '../common/accounts/is-staff';
import type { Viewer } from './permissions';
import { QueryView } from './QueryView';

/** Draws `children` for a moderator or an admin. Anyone else returns to the chat list. */
export function StaffOnly({
  children,
}: {
  readonly children: (viewer: Viewer) => ReactElement;
}): ReactElement {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const client = useClient();
  const { address } = client;
  const profile = useAccountProfile(client);
  const isRefused = profile.data !== undefined && !isStaff(profile.data);
  const isAdmin = profile.data?.role === 'admin';
  const viewer = useMemo(() => ({ address, isAdmin }), [address, isAdmin]);
  useAutomaticAdminReload();

  useFocusEffect(
    useCallback(() => {
      if (!isRefused) return;
      showToast(t('accessEnded', { host: getHost(address) }), 'info');
      navigation.dispatch(StackActions.popToTop());
    }, [address, isRefused, navigation, t]),
  );

  return (
    <QueryView query={profile} errorTitle={t('loadFailed')}>
      {() => (isRefused ? null : children(viewer))}
    </QueryView>
  );
}

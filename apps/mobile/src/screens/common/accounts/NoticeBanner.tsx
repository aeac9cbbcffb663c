import { useIsFocused, useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ServerOff from 'lucide-react-native/icons/server-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '../../../components';
import { useAccountCounts } from '../../../store/account-queries';
import { useClient } from '../../../store/useClient';
import { useAccountNotice } from './useAccountNotice';

/** Says why the active account cannot send or receive. It draws nothing while the account can. */
export function NoticeBanner({
  style,
}: {
  readonly style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation(['chats', 'accounts', 'common']);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const client = useClient();
  const notice = useAccountNotice();
  const queuedCount = useAccountCounts(client).data?.queuedCount ?? 0;
  if (notice === null) return null;

  const propsByNotice = {
    offline: { icon: CloudOff },
    unreachable: {
      icon: ServerOff,
      action: { label: t('common:tryAgain'), onPress: () => client.retryNow() },
    },
    suspended: { icon: Ban, tone: 'danger' },
    unknown: {
      icon: CircleAlert,
      tone: 'danger',
      action: {
        label: t('accounts:registerAgain.title'),
        onPress: () => navigation.navigate('RegisterAgain'),
      },
    },
  } as const;
  return (
    <Banner
      isAnnounced={isFocused}
      message={t(`notice.${notice}`, { count: queuedCount })}
      style={style}
      {...propsByNotice[notice]}
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  AppBar,
  Banner,
  ListRow,
  RadioRow,
  Screen,
  Section,
  showErrorToast,
  Text,
} from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { getDistributorId, sortByPreference } from '../../notifications/push-method';
import { useClient } from '../../store/useClient';
import { usePushState } from '../../store/usePushState';
import { useServices } from '../../store/useServices';
import { describeDistributor } from './describe-push';
import { PushStatusCard } from './PushStatusCard';
import { PushTest } from './PushTest';
import { useNotificationPermission } from './useNotificationPermission';

const DISTRIBUTORS_URL = 'https://unifiedpush.org/users/distributors/';

export function PushMethodScreen({ navigation }: ScreenProps<'PushMethod'>): ReactElement {
  const { t } = useTranslation('settings');
  const client = useClient();
  const { accounts, platform, push } = useServices();
  const { method, distributors } = usePushState();
  const { isGranted, changePermission } = useNotificationPermission();
  const hasOtherAccounts = useStore(accounts.state, (state) => state.accounts.length > 1);
  const selectedId = method && getDistributorId(method);
  const { mutate: runAction } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onError: showErrorToast,
  });

  return (
    <Screen header={<AppBar title={t('push.title')} onBack={navigation.goBack} />}>
      <PushStatusCard />
      {selectedId !== null && isGranted === false && (
        <Banner
          icon={BellOff}
          message={t('permission.offNotice')}
          action={{ label: t('permission.turnOn'), onPress: changePermission }}
        />
      )}
      {selectedId !== null && isGranted && <PushTest key={selectedId} />}
      {distributors.length > 0 && (
        <Section
          role="radiogroup"
          title={t('push.choices')}
          note={hasOtherAccounts ? t('push.sharedChoice') : undefined}
        >
          {sortByPreference(distributors).map((distributor) => (
            <RadioRow
              key={distributor.id}
              title={describeDistributor(distributor)}
              subtitle={t(`push.${distributor.method}Detail`, { name: distributor.name })}
              isSelected={distributor.id === selectedId}
              onSelect={() => runAction(() => push.selectDistributor(client, distributor.id))}
            />
          ))}
          <RadioRow
            title={t('push.none')}
            subtitle={t('push.noneDetail')}
            isSelected={selectedId === null}
            onSelect={() => runAction(() => push.disablePush(client))}
          />
        </Section>
      )}
      {method !== null && !distributors.some((other) => other.method === 'unifiedpush') && (
        <Section note={t('push.installNote')}>
          <ListRow
            role="link"
            icon={ExternalLink}
            tone="accent"
            title={t('push.findDistributor')}
            onPress={() => runAction(() => platform.links.openWebLink(DISTRIBUTORS_URL))}
          />
        </Section>
      )}
      <Text variant="note" color="textSecondary">
        {t('push.intro')}
      </Text>
    </Screen>
  );
}

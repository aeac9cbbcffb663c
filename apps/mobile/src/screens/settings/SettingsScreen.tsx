import Ban from 'lucide-react-native/icons/ban';
import Info from 'lucide-react-native/icons/info';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppBar, ListRow, Screen, Section } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useAccountCounts } from '../../store/account-queries';
import { useClient } from '../../store/useClient';
import { useServices } from '../../store/useServices';
import { RemoveAccountDialog } from '../common/accounts/RemoveAccountDialog';
import { AccountsSection } from './AccountsSection';
import { AppearanceSheet } from './AppearanceSheet';
import { NotificationsSection } from './NotificationsSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  const client = useClient();
  const appearance = useStore(useServices().appearance.state) ?? 'system';
  const blockedCount = useAccountCounts(client).data?.blockedCount ?? 0;
  const [openModal, setOpenModal] = useState<'appearance' | 'removal' | null>(null);

  return (
    <Screen header={<AppBar title={t('title')} onBack={navigation.goBack} />}>
      <AccountsSection />
      <NotificationsSection />
      <Section title={t('sections.app')}>
        <ListRow
          icon={SunMoon}
          title={t('appearance.title')}
          value={t(`appearance.${appearance}`)}
          onPress={() => setOpenModal('appearance')}
        />
        <ListRow
          icon={Ban}
          title={t('blocked')}
          value={blockedCount > 0 ? String(blockedCount) : undefined}
          onPress={() => navigation.navigate('Blocked')}
        />
        <ListRow
          icon={Info}
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </Section>
      <Section>
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('removal.action')}
          onPress={() => setOpenModal('removal')}
        />
      </Section>
      <AppearanceSheet isVisible={openModal === 'appearance'} onClose={() => setOpenModal(null)} />
      <RemoveAccountDialog
        account={{ id: client.id, status: 'ready', client }}
        isVisible={openModal === 'removal'}
        onClose={() => setOpenModal(null)}
      />
    </Screen>
  );
}

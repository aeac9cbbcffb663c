import { getHost } from '@waxwing/protocol';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar, Screen, Tabs } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useOwnServerInfo } from '../../store/admin-queries';
import { useClient } from '../../store/useClient';
import { FederationTab } from './federation/FederationTab';
import { RulesEditor } from './federation/RulesEditor';
import { ServerTest } from './federation/ServerTest';
import { InviteCreation } from './invites/InviteCreation';
import { InvitesTab } from './invites/InvitesTab';
import { RegistrationTab } from './RegistrationTab';
import { ReportsButton } from './reports/ReportsButton';
import { StaffOnly } from './StaffOnly';
import { UsersTab } from './users/UsersTab';

const TAB_KEYS = ['registration', 'invites', 'users', 'federation'] as const;

const TABS = {
  registration: { Body: RegistrationTab, MainAction: null },
  invites: { Body: InvitesTab, MainAction: InviteCreation },
  users: { Body: UsersTab, MainAction: null },
  federation: { Body: FederationTab, MainAction: ServerTest },
};

export function AdminScreen({ navigation }: ScreenProps<'Admin'>): ReactElement {
  const { t } = useTranslation('admin');
  const { address } = useClient();
  const serverInfo = useOwnServerInfo();
  const [tabKey, setTabKey] = useState<keyof typeof TABS>('invites');
  const { Body, MainAction } = TABS[tabKey];
  return (
    <Screen
      layout="list"
      header={
        <>
          <AppBar
            title={serverInfo.isError ? getHost(address) : serverInfo.data?.name}
            onBack={navigation.goBack}
            actions={<ReportsButton />}
          />
          <Tabs
            tabs={TAB_KEYS.map((key) => ({ key, label: t(`tabs.${key}`) }))}
            selectedKey={tabKey}
            onSelect={setTabKey}
          />
        </>
      }
      footer={MainAction && <MainAction />}
    >
      <StaffOnly>
        {(viewer) => (
          <RulesEditor>
            <Body viewer={viewer} />
          </RulesEditor>
        )}
      </StaffOnly>
    </Screen>
  );
}

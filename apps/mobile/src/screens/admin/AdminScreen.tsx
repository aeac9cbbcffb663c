import { getHost } from '@waxwing/protocol';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar, DiscardGuard, Screen, Tabs } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useOwnServerInfo } from '../../store/admin-queries';
import { useClient } from '../../store/useClient';
import { INITIAL_DRAFTS, listUnsavedDrafts, type DraftsProps } from './drafts';
import { FederationTab } from './federation/FederationTab';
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
  const [drafts, setDrafts] = useState(INITIAL_DRAFTS);
  const draftsProps: DraftsProps = {
    drafts,
    onChangeDrafts: (changes) => setDrafts((current) => ({ ...current, ...changes })),
  };
  const unsavedDrafts = listUnsavedDrafts(drafts);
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
      footer={MainAction && <MainAction {...draftsProps} />}
    >
      <StaffOnly>
        {(viewer) => (
          <>
            <Body {...draftsProps} viewer={viewer} />
            <DiscardGuard
              hasUnsavedText={unsavedDrafts.length > 0}
              title={t('discard.title')}
              message={unsavedDrafts.map((name) => t(`discard.${name}`)).join(' ')}
            />
          </>
        )}
      </StaffOnly>
    </Screen>
  );
}

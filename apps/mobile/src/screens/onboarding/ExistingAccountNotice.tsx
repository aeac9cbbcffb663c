import { getHost, type JoinLink } from '@waxwing/protocol';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '../../components';
import { listClients } from '../../store/accounts-store';
import { useServices } from '../../store/useServices';

interface ExistingAccountNoticeProps {
  readonly invite: JoinLink;
  /** Called before switching to the existing account. */
  readonly onLeave: () => void;
}

/** Offers the account that this phone already has on the invite's server, if there is one. */
export function ExistingAccountNotice({
  invite: { host, contactAddress },
  onLeave,
}: ExistingAccountNoticeProps): ReactElement | null {
  const { t } = useTranslation('onboarding');
  const { accounts, routes } = useServices();
  const client = useStore(accounts.state, (state) =>
    listClients(state).find(({ address }) => getHost(address) === host),
  );
  if (client === undefined) return null;

  const openAccount = (): void => {
    onLeave();
    if (contactAddress === null) routes.switchAccount(client.id);
    else routes.openRoute({ name: 'NewChat', params: { input: contactAddress } }, client.id);
  };
  return (
    <Banner
      tone="info"
      icon={Info}
      message={t('server.existingAccount')}
      action={{ label: t('server.useExistingAccount'), onPress: openAccount }}
    />
  );
}

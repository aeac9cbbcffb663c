import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactName, Icon, ListRow, Section } from '../../components';
import { useAccountSummaries, type AccountSummary } from '../../store/useAccountSummaries';
import { useServices } from '../../store/useServices';
import { AccountAvatar } from '../common/accounts/AccountAvatar';
import { AccountRow } from '../common/accounts/AccountRow';
import { describeAccount, getAccountName } from '../common/accounts/describe-account';

/** The active account, whose name can be edited, and then the accounts to switch to. */
export function AccountsSection(): ReactElement {
  const { t } = useTranslation(['settings', 'accounts']);
  const navigation = useNavigation();
  const { routes } = useServices();
  const summaries = useAccountSummaries();
  const active = summaries.find(({ isActive }) => isActive);

  function switchAccount({ account }: AccountSummary): void {
    if (account.status === 'ready') routes.openRoute({ name: 'Settings' }, account.id);
    else routes.switchAccount(account.id);
  }

  return (
    <Section>
      {active && (
        <ListRow
          leading={<AccountAvatar address={active.address} size={44} />}
          title={<ContactName name={getAccountName(active)} />}
          subtitle={describeAccount(active)}
          trailing={<Icon icon={Pencil} size={20} label={t('accounts.editName')} />}
          onPress={() => navigation.navigate('DisplayName')}
        />
      )}
      {summaries
        .filter(({ isActive }) => !isActive)
        .map((summary) => (
          <AccountRow
            key={summary.account.id}
            summary={summary}
            onPress={() => switchAccount(summary)}
          />
        ))}
      <ListRow
        icon={Plus}
        tone="accent"
        title={t('accounts:switcher.addAccount')}
        onPress={() => navigation.navigate('Connect')}
      />
    </Section>
  );
}

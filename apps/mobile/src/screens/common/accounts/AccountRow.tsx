import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Badge, ContactName, Icon, ListRow } from '../../../components';
import type { AccountSummary } from '../../../store/useAccountSummaries';
import { AccountAvatar } from './AccountAvatar';
import { describeAccount, getAccountName } from './describe-account';

interface AccountRowProps {
  readonly summary: AccountSummary;
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** An account in a list: a check mark if it is the active one, and its unread count otherwise. */
export function AccountRow({ summary, ...rowProps }: AccountRowProps): ReactElement {
  const { t } = useTranslation('accounts');
  const count = summary.counts?.unreadCount ?? 0;
  return (
    <ListRow
      leading={<AccountAvatar address={summary.address} size={44} />}
      title={<ContactName name={getAccountName(summary)} />}
      subtitle={describeAccount(summary)}
      trailing={
        summary.isActive ? (
          <Icon icon={Check} color="accentText" label={t('row.active')} />
        ) : (
          <Badge count={count} label={t('row.unreadCount', { count })} />
        )
      }
      {...rowProps}
    />
  );
}

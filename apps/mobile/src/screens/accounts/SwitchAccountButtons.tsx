import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { isolateText } from '../../i18n';
import { useAccountSummaries } from '../../store/useAccountSummaries';
import { useServices } from '../../store/useServices';
import { getAccountName } from '../common/accounts/describe-account';

/** A way out of an account that fails: one button for each other account that is open. */
export function SwitchAccountButtons({
  onSwitch,
}: {
  readonly onSwitch?: () => void;
}): ReactElement {
  const { t } = useTranslation('accounts');
  const { accounts } = useServices();
  const alternatives = useAccountSummaries().filter(
    ({ account, isActive }) => !isActive && account.status === 'ready',
  );
  return (
    <>
      {alternatives.map((summary) => (
        <Button
          key={summary.account.id}
          variant="secondary"
          label={t('switcher.switchTo', { name: isolateText(getAccountName(summary)) })}
          onPress={() => {
            accounts.selectAccount(summary.account.id);
            onSwitch?.();
          }}
        />
      ))}
    </>
  );
}

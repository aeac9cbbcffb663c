import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import Server from 'lucide-react-native/icons/server';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider, SheetAction, useCloseSheet } from '../../../components';
import type { AccountSummary } from '../../../store/useAccountSummaries';
import { useServices } from '../../../store/useServices';
import { spacing } from '../../../theme';
import { AccountRow } from './AccountRow';
import { isStaff } from './is-staff';

/** The content of the switcher's sheet. */
export function AccountMenu({
  summaries,
}: {
  readonly summaries: readonly AccountSummary[];
}): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const { accounts } = useServices();
  const closeSheet = useCloseSheet();
  const active = summaries.find(({ isActive }) => isActive);
  const profile = active?.profile;
  const reportCount = profile?.openReportCount ?? 0;

  return (
    <>
      {summaries.map((summary) => (
        <AccountRow
          key={summary.account.id}
          summary={summary}
          style={styles.account}
          onPress={() => closeSheet(() => accounts.selectAccount(summary.account.id))}
        />
      ))}
      <SheetAction
        icon={Plus}
        tone="accent"
        title={t('switcher.addAccount')}
        onPress={() => navigation.navigate('Connect')}
      />
      {active?.account.status === 'ready' && (
        <>
          <View style={styles.divider}>
            <Divider />
          </View>
          <SheetAction
            icon={QrCode}
            title={t('switcher.myIdentity')}
            onPress={() => navigation.navigate('Identity')}
          />
          {profile && isStaff(profile) && (
            <SheetAction
              icon={Server}
              title={t('switcher.serverAdmin')}
              value={
                reportCount > 0 ? t('switcher.reportCount', { count: reportCount }) : undefined
              }
              valueColor="accentText"
              onPress={() => navigation.navigate('Admin')}
            />
          )}
          <SheetAction
            icon={Settings}
            title={t('switcher.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  account: { paddingHorizontal: spacing.gutter, paddingVertical: 10 },
  divider: { marginVertical: spacing.xs },
});

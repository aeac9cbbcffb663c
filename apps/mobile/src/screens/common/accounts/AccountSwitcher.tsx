import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Sheet, Touchable } from '../../../components';
import { useAccountSummaries } from '../../../store/useAccountSummaries';
import { createUseStyles, radius } from '../../../theme';
import { AccountAvatar } from './AccountAvatar';
import { AccountMenu } from './AccountMenu';
import { listPendingItems } from './describe-account';

/** The active account's avatar, badged for what is out of view, and the sheet that it opens. */
export function AccountSwitcher(): ReactElement {
  const { t } = useTranslation('accounts');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const summaries = useAccountSummaries();
  const active = summaries.find(({ isActive }) => isActive);

  const unreadCount = summaries
    .filter(({ isActive }) => !isActive)
    .reduce((sum, { counts }) => sum + (counts?.unreadCount ?? 0), 0);
  const hasPendingItems =
    (active?.profile?.openReportCount ?? 0) > 0 ||
    summaries.some((summary) => listPendingItems(summary).length > 0);

  function getLabel(): string {
    if (unreadCount > 0) return t('switcher.openWithUnread', { count: unreadCount });
    return t(hasPendingItems ? 'switcher.openWithPending' : 'switcher.open');
  }

  return (
    <>
      <Touchable
        aria-label={getLabel()}
        feedback="fade"
        style={styles.button}
        onPress={() => setIsOpen(true)}
      >
        <AccountAvatar address={active?.address ?? null} size={40} />
        {(unreadCount > 0 || hasPendingItems) && (
          <View style={styles.marker}>
            {unreadCount > 0 ? <Badge count={unreadCount} /> : <View style={styles.dot} />}
          </View>
        )}
      </Touchable>
      <Sheet
        showsLabel
        label={t('switcher.title')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <AccountMenu summaries={summaries} />
      </Sheet>
    </>
  );
}

const useStyles = createUseStyles((colors) => ({
  button: { alignItems: 'flex-end', justifyContent: 'center' },
  marker: {
    position: 'absolute',
    top: -4,
    end: -8,
    padding: 2,
    borderRadius: radius.control + 2,
    backgroundColor: colors.background,
  },
  dot: { width: 12, height: 12, borderRadius: 4, backgroundColor: colors.accentText },
}));

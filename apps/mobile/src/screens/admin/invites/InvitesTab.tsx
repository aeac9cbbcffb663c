import type { Invite, OwnInvite } from '@waxwing/client';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, CardList, StateView } from '../../../components';
import { useAdminReload, useInvites, useRegistrationPolicy } from '../../../store/admin-queries';
import { spacing, useLargeText } from '../../../theme';
import { describeInvite } from './describe-invite';
import { InviteCard } from './InviteCard';
import { InviteMenu } from './InviteMenu';
import { InviteQrSheet } from './InviteQrSheet';

export function InvitesTab(): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'invites' });
  const invites = useInvites();
  const reload = useAdminReload();
  const isLargeText = useLargeText();
  const isClosed = useRegistrationPolicy().data === 'closed';
  const [qrInvite, setQrInvite] = useState<OwnInvite | null>(null);
  const [menuInvite, setMenuInvite] = useState<Invite | null>(null);
  return (
    <>
      {/* With large text, a fixed banner would leave no room for the list. */}
      {isClosed && !isLargeText && (
        <Banner icon={DoorClosed} message={t('closed')} style={styles.banner} />
      )}
      <CardList
        list={invites}
        explanation={isClosed && isLargeText ? t('closed') : undefined}
        onRefresh={reload}
        errorTitle={t('loadFailed')}
        emptyState={
          <StateView icon={Ticket} title={t('empty.title')} message={t('empty.message')} />
        }
        getKey={({ id }) => String(id)}
        renderItem={({ item }) => (
          <InviteCard
            invite={item}
            description={describeInvite(item)}
            onShowQrCode={setQrInvite}
            onShowMenu={setMenuInvite}
          />
        )}
      />
      <InviteQrSheet invite={qrInvite} onClose={() => setQrInvite(null)} />
      <InviteMenu invite={menuInvite} onClose={() => setMenuInvite(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginTop: spacing.lg },
});

import Ban from 'lucide-react-native/icons/ban';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useContactProfile } from '../../store/contact-queries';
import { UnblockPendingBanner } from '../common/contacts/UnblockPendingBanner';
import { useUnblockContact } from '../common/contacts/useUnblockContact';

interface BlockedNoticeProps {
  readonly contactId: number;
  /** Called once the unblock has taken effect. */
  readonly onUnblocked: () => void;
}

/** Says that the address in the field is blocked, and offers Unblock. */
export function BlockedNotice({ contactId, onUnblocked }: BlockedNoticeProps): ReactElement {
  const { t } = useTranslation(['errors', 'blocked']);
  const blockState = useContactProfile(contactId).data?.blockState;
  const unblock = useUnblockContact();
  const notifyUnblocked = useEffectEvent(onUnblocked);
  useEffect(() => {
    if (blockState === 'none') notifyUnblocked();
  }, [blockState]);

  if (blockState === 'unblock_pending') return <UnblockPendingBanner />;
  return (
    <Banner
      isAnnounced
      icon={Ban}
      tone="danger"
      message={t('blocked')}
      action={{ label: t('blocked:unblock'), onPress: () => unblock.mutate(contactId) }}
    />
  );
}

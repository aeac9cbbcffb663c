import type { Invite } from '@waxwing/client';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, SheetAction } from '../../../components';
import { useClient } from '../../../store/useClient';
import { ActionDialog } from '../ActionDialog';
import { formatInviteCode } from './describe-invite';
import { useInviteSharing } from './useInviteSharing';

interface InviteMenuProps {
  /** The menu is visible while this is not null. */
  readonly invite: Invite | null;
  readonly onClose: () => void;
}

/** Share, copy and revoke, with the confirmation before revoking. */
export function InviteMenu({ invite, onClose }: InviteMenuProps): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'invites' });
  const client = useClient();
  const { shareInvite, copyLink } = useInviteSharing();
  const [inviteToRevoke, setInviteToRevoke] = useState<Invite | null>(null);
  return (
    <>
      <Sheet
        showsLabel
        label={invite ? formatInviteCode(invite) : ''}
        isVisible={invite !== null}
        onClose={onClose}
      >
        {invite && (
          <>
            {invite.code !== null && (
              <>
                <SheetAction icon={Share} title={t('share')} onPress={() => shareInvite(invite)} />
                <SheetAction icon={Copy} title={t('copyLink')} onPress={() => copyLink(invite)} />
              </>
            )}
            <SheetAction
              icon={Ban}
              tone="danger"
              title={t('revoke.action')}
              onPress={() => setInviteToRevoke(invite)}
            />
          </>
        )}
      </Sheet>
      <ActionDialog
        input={inviteToRevoke}
        buildConfirmation={(selectedInvite) => ({
          title: t('revoke.title'),
          message: t('revoke.message', { code: formatInviteCode(selectedInvite) }),
          confirmLabel: t('revoke.action'),
          isDestructive: true,
        })}
        runChange={({ id }) => client.admin.invites.revokeInvite(id)}
        successMessage={t('revoke.done')}
        onClose={() => setInviteToRevoke(null)}
      />
    </>
  );
}

import type { OwnInvite } from '@waxwing/client';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../../../components';
import type { DraftsProps } from '../drafts';
import { DEFAULT_INVITE_VALUES } from './invite-form';
import { InviteForm } from './InviteForm';
import { InviteQrSheet } from './InviteQrSheet';

/** The button that opens the form for an invite, and the new invite's QR code. */
export function InviteCreation({ drafts, onChangeDrafts }: DraftsProps): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'invites.create' });
  const [isFormVisible, setIsFormVisible] = useState(false);
  const [createdInvite, setCreatedInvite] = useState<OwnInvite | null>(null);

  function handleCreated(invite: OwnInvite): void {
    onChangeDrafts({ invite: DEFAULT_INVITE_VALUES });
    setCreatedInvite(invite);
  }

  return (
    <>
      <Button icon={Plus} label={t('action')} onPress={() => setIsFormVisible(true)} />
      <Sheet label={t('title')} isVisible={isFormVisible} onClose={() => setIsFormVisible(false)}>
        <InviteForm
          values={drafts.invite}
          onChange={(invite) => onChangeDrafts({ invite })}
          onCreated={handleCreated}
        />
      </Sheet>
      <InviteQrSheet invite={createdInvite} onClose={() => setCreatedInvite(null)} />
    </>
  );
}

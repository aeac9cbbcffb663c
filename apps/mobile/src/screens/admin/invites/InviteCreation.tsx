import type { OwnInvite } from '@waxwing/client';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../../../components';
import { DEFAULT_INVITE_VALUES } from './invite-form';
import { InviteForm } from './InviteForm';
import { InviteQrSheet } from './InviteQrSheet';

/** The button that opens the form for an invite, and the new invite's QR code. */
export function InviteCreation(): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'invites.create' });
  const [isFormVisible, setIsFormVisible] = useState(false);
  const [values, setValues] = useState(DEFAULT_INVITE_VALUES);
  const [createdInvite, setCreatedInvite] = useState<OwnInvite | null>(null);
  return (
    <>
      <Button icon={Plus} label={t('action')} onPress={() => setIsFormVisible(true)} />
      <Sheet label={t('title')} isVisible={isFormVisible} onClose={() => setIsFormVisible(false)}>
        <InviteForm values={values} onChange={setValues} onCreated={setCreatedInvite} />
      </Sheet>
      <InviteQrSheet invite={createdInvite} onClose={() => setCreatedInvite(null)} />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmDialog,
  IconButton,
  Sheet,
  SheetAction,
  showErrorToast,
  showToast,
} from '../../components';
import { useAccountCounts } from '../../store/account-queries';
import { useClient } from '../../store/useClient';

/** The app bar's menu: the list of blocked people, and Decline all. */
export function RequestsMenu(): ReactElement {
  const { t } = useTranslation(['requests', 'blocked']);
  const client = useClient();
  const navigation = useNavigation();
  const { requestCount = 0, blockedCount = 0 } = useAccountCounts(client).data ?? {};
  const [openModal, setOpenModal] = useState<'menu' | 'confirmation' | null>(null);
  const closeModal = (): void => setOpenModal(null);
  const declineAll = useMutation({
    mutationFn: () => client.requests.declineAllRequests(),
    onSuccess: () => showToast(t('declineAll.done')),
    onError: showErrorToast,
  });
  return (
    <>
      <IconButton
        icon={Ellipsis}
        color="textPrimary"
        label={t('menu')}
        onPress={() => setOpenModal('menu')}
      />
      <Sheet label={t('menu')} isVisible={openModal === 'menu'} onClose={closeModal}>
        <SheetAction
          icon={Ban}
          title={t('blocked:title')}
          value={blockedCount > 0 ? String(blockedCount) : undefined}
          onPress={() => navigation.navigate('Blocked')}
        />
        {requestCount > 1 && (
          <SheetAction
            icon={Trash}
            tone="danger"
            title={t('declineAll.action')}
            onPress={() => setOpenModal('confirmation')}
          />
        )}
      </Sheet>
      <ConfirmDialog
        isVisible={openModal === 'confirmation'}
        isDestructive
        title={t('declineAll.title', { count: requestCount })}
        message={t('declineAll.message')}
        confirmLabel={t('declineAll.action')}
        onClose={closeModal}
        onConfirm={declineAll.mutate}
      />
    </>
  );
}

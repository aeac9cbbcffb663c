import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { hasErrorCode } from '@waxwing/client';

import { showToast } from '../../../components';
import { describeError, i18n } from '../../../i18n';
import { useClient } from '../../../store/useClient';

/** Fetches and checks the keys of `address` again. Its result is the contact's id. */
export function useKeyCheck(address: string): UseMutationResult<number, Error, void> {
  const client = useClient();
  return useMutation({
    mutationFn: () => client.peers.openChat(address),
    onError: (error) => {
      const isUnchanged = hasErrorCode(error, 'key_mismatch');
      const message = isUnchanged ? i18n.t('newChat:keyMismatch.unchanged') : describeError(error);
      showToast(message, 'error');
    },
  });
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showErrorToast } from '../../../components';
import { useClient } from '../../../store/useClient';

/** Takes a contact's id. Its block state is `unblock_pending` until the mailbox has been emptied. */
export function useUnblockContact(): UseMutationResult<void, Error, number> {
  const client = useClient();
  return useMutation<void, Error, number>({
    mutationFn: (contactId) => client.blocks.unblockContact(contactId),
    onError: showErrorToast,
  });
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showErrorToast } from '../../../components';
import { useClient } from '../../../store/useClient';

/** Takes a contact's id. Its block state is `unblock_pending` until the mailbox has been emptied. */
export function useUnblockContact(): UseMutationResult<void, unknown, number> {
  const client = useClient();
  return useMutation({
    mutationFn: (contactId: number) => client.blocks.unblockContact(contactId),
    onError: showErrorToast,
  });
}

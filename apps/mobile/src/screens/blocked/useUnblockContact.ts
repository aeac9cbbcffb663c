import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showToast } from '../../components';
import { describeError } from '../../i18n';
import { useClient } from '../../store/useClient';

/** Takes a contact's id. Its block state is `unblock_pending` until the mailbox has been emptied. */
export function useUnblockContact(): UseMutationResult<void, Error, number> {
  const client = useClient();
  return useMutation({
    mutationFn: (contactId: number) => client.blocks.unblockContact(contactId),
    onError: (error) => showToast(describeError(error), 'error'),
  });
}

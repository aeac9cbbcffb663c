import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { hasErrorCode, type Contact, type ReportReason } from '@waxwing/client';
import { getHost } from '@waxwing/protocol';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components';
import { describeError } from '../../i18n';
import { useClient } from '../../store/useClient';

interface Report {
  readonly reason: ReportReason;
  readonly note: string;
  readonly shouldBlock: boolean;
}

/** Blocks first, so that the block does not depend on the contact's server. Toasts the result. */
export function useSendReport(contact: Contact): UseMutationResult<void, Error, Report> {
  const { t } = useTranslation('report');
  const client = useClient();
  const host = getHost(contact.address);
  return useMutation({
    mutationFn: async ({ reason, note, shouldBlock }: Report) => {
      let hasBlocked = false;
      try {
        if (shouldBlock) await client.blocks.blockContact(contact.id);
        hasBlocked = shouldBlock;
        await client.contacts.reportContact(contact.id, reason, note);
      } catch (error) {
        const cause = hasErrorCode(error, 'not_found')
          ? t('accountInactive', { host })
          : describeError(error);
        showToast(t(hasBlocked ? 'failedButBlocked' : 'failed', { cause }), 'error');
        throw error;
      }
      showToast(t(hasBlocked ? 'sentAndBlocked' : 'sent', { host }));
    },
  });
}

import { useMutation } from '@tanstack/react-query';
import type { OwnInvite } from '@waxwing/client';
import { getHost } from '@waxwing/protocol';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components';
import { useClient } from '../../../store/useClient';
import { useServices } from '../../../store/useServices';

/** Call these once the sheet has closed: iOS shows no share sheet over another modal. */
export function useInviteSharing(): Record<
  'shareInvite' | 'copyLink',
  (invite: OwnInvite) => void
> {
  const { t } = useTranslation(['admin', 'identity']);
  const { clipboard, sharing } = useServices().platform;
  const host = getHost(useClient().address);
  const share = useMutation({
    mutationFn: ({ link, code }: OwnInvite) =>
      sharing.shareText(t('invites.shareText', { link, host, code })),
    onError: () => showToast(t('identity:shareFailed'), 'error'),
  });
  return {
    shareInvite: share.mutate,
    copyLink: ({ link }) => {
      clipboard.copyText(link);
      showToast(t('invites.copied'));
    },
  };
}

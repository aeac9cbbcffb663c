import { useMutation } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '../../components';
import { describeError } from '../../i18n';
import { useClient } from '../../store/useClient';
import { usePushState } from '../../store/usePushState';
import { useServices } from '../../store/useServices';

/** The button that asks the server for one push, and what came of it. */
export function PushTest(): ReactElement {
  const { t } = useTranslation('settings');
  const client = useClient();
  const { push } = useServices();
  const { phase } = usePushState();
  const {
    data: result,
    error,
    isPending,
    mutate,
  } = useMutation({
    mutationFn: () => push.sendTestPush(client),
  });
  const isAccepted = result === 'accepted';
  const message = error ? describeError(error) : result && t(`push.test.${result}`);
  return (
    <>
      {phase !== 'failed' && (
        <Button
          variant="secondary"
          icon={BellRing}
          label={t('push.test.send')}
          isLoading={isPending}
          isDisabled={phase === 'updating'}
          onPress={mutate}
        />
      )}
      {message !== undefined && (
        <Banner
          isAnnounced
          icon={isAccepted ? CircleCheck : CircleAlert}
          tone={isAccepted ? 'success' : 'warning'}
          message={message}
        />
      )}
    </>
  );
}

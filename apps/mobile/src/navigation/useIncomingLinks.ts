import { parseLink } from '@waxwing/protocol';
import { useEffect } from 'react';

import { showToast } from '../components';
import { i18n } from '../i18n';
import { useServices } from '../store/useServices';

/** Opens the `waxwing://` links that the system passes to the app. */
export function useIncomingLinks(): void {
  const { platform, routes } = useServices();
  useEffect(
    () =>
      platform.links.onOpen((text) => {
        const link = parseLink(text);
        if (link === null) showToast(i18n.t('onboarding:invalidLink'), 'error');
        else routes.openAppLink(link);
      }),
    [platform, routes],
  );
}

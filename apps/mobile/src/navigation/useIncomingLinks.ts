import { parseLink } from '@waxwing/protocol';
import { useLayoutEffect } from 'react';

import { showToast } from '../components';
import { i18n } from '../i18n';
import type { Services } from '../services';

/**
 * Opens the `waxwing://` links that the system passes to the app. It must subscribe before the first
 * view is mounted, which is when the iOS app delegate emits a link that arrived during the start.
 */
export function useIncomingLinks({ platform, routes }: Services): void {
  useLayoutEffect(
    () =>
      platform.links.onOpen((text) => {
        const link = parseLink(text);
        if (link === null) showToast(i18n.t('onboarding:invalidLink'), 'error');
        else routes.openAppLink(link);
      }),
    [platform, routes],
  );
}

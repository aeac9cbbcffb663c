import { parseLink } from '@waxwing/protocol';
import { useEffect } from 'react';

import { showToast } from '../components';
import { i18n } from '../i18n';
import { useServices } from '../store/useServices';

/** Opens the screen that a `waxwing://` link fills in. It contacts no host. */
export function useIncomingLinks(): void {
  const { platform, routes } = useServices();
  useEffect(
    () =>
      platform.links.onOpen((text) => {
        const link = parseLink(text);
        if (link === null) showToast(i18n.t('onboarding:invalidLink'), 'error');
        else if (link.kind === 'join')
          routes.openRoute({ name: 'Connect', params: { link: text } });
        else routes.openRoute({ name: 'NewChat', params: { input: link.address } });
      }),
    [platform, routes],
  );
}

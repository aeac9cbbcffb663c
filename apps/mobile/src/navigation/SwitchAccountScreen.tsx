import { useLayoutEffect } from 'react';

import { useServices } from '../store/useServices';
import type { ScreenProps } from './routes';

/** Mounts once no screen has prevented its own removal, and completes the switch. */
export function SwitchAccountScreen({ route: { params } }: ScreenProps<'SwitchAccount'>): null {
  const { accounts, routes } = useServices();
  useLayoutEffect(() => {
    accounts.selectAccount(params.accountId);
    if (params.route) routes.openRoute(params.route, params.accountId);
  }, [accounts, params, routes]);
  return null;
}

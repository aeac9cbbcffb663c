import type { ReactElement } from 'react';

import { LoadingView } from '../../components';

export function SettingsScreen(): ReactElement {
  return <LoadingView />;
}

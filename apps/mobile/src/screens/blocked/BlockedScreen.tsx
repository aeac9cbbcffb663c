import type { ReactElement } from 'react';

import { LoadingView } from '../../components';

export function BlockedScreen(): ReactElement {
  return <LoadingView />;
}

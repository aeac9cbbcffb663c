import type { ReactElement } from 'react';

import { LoadingView } from '../../components';

export function RequestsScreen(): ReactElement {
  return <LoadingView />;
}

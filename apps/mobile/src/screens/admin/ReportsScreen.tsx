import type { ReactElement } from 'react';

import { LoadingView } from '../../components';

export function ReportsScreen(): ReactElement {
  return <LoadingView />;
}

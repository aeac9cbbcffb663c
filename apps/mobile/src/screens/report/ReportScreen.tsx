import type { ReactElement } from 'react';

import { LoadingView } from '../../components';

export function ReportScreen(): ReactElement {
  return <LoadingView />;
}

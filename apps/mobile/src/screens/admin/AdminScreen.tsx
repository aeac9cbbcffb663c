import type { ReactElement } from 'react';

import { LoadingView } from '../../components';

export function AdminScreen(): ReactElement {
  return <LoadingView />;
}

import type { ReactElement } from 'react';

import { LoadingView } from '../../components';

export function KeyMismatchScreen(): ReactElement {
  return <LoadingView />;
}

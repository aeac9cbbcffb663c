import type { ReactElement } from 'react';

import { LoadingView } from '../../components';

export function ConnectScreen(): ReactElement {
  return <LoadingView />;
}

import type { ReactElement } from 'react';

import { LoadingView } from '../../components';

export function ScannerScreen(): ReactElement {
  return <LoadingView />;
}

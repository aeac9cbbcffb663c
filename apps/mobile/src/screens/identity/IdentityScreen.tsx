import type { ReactElement } from 'react';

import { LoadingView } from '../../components';

export function IdentityScreen(): ReactElement {
  return <LoadingView />;
}

import type { ReactElement } from 'react';

import { LoadingView } from '../../components';

export function ProfileScreen(): ReactElement {
  return <LoadingView />;
}

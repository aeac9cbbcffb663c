import type { ReactElement } from 'react';

import { LoadingView } from '../../components';

export function WelcomeScreen(): ReactElement {
  return <LoadingView />;
}

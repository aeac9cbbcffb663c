import type { ReactElement } from 'react';

import { LoadingView } from '../../components';

export function ChatsScreen(): ReactElement {
  return <LoadingView />;
}

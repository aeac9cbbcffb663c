import type { ReactElement } from 'react';

import { LoadingView } from '../../components';

export function NewChatScreen(): ReactElement {
  return <LoadingView />;
}

import type { ReactElement } from 'react';

import { LoadingView } from '../../components';

export function ConversationScreen(): ReactElement {
  return <LoadingView />;
}

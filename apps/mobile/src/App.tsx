import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { UiProvider } from './components';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services';
import { ServicesContext } from './store/useServices';

export function App({ services }: { readonly services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryCache}>
        <UiProvider appearance="system">
          <RootNavigator />
        </UiProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { UiProvider } from './components';
import { RootNavigator } from './navigation/RootNavigator';
import { useIncomingLinks } from './navigation/useIncomingLinks';
import type { Services } from './services';
import { ServicesContext } from './store/useServices';

export function App({ services }: { readonly services: Services }): ReactElement | null {
  useIncomingLinks(services);
  const appearance = useStore(services.appearance.state);
  if (appearance === null) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryCache}>
        <UiProvider appearance={appearance} platform={services.platform}>
          <RootNavigator />
        </UiProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { UiProvider } from '../src/components';

/** Renders `element` under the providers that the shared components need. */
export function renderUi(element: ReactElement) {
  return render(element, {
    wrapper: ({ children }) => (
      <UiProvider appearance="light" platform={{ NavigationBar: () => null }}>
        {children}
      </UiProvider>
    ),
  });
}

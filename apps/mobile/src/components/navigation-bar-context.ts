import { createContext } from 'react';

import type { Platform } from '../platform/interfaces';

export type NavigationBarPlatform = Pick<Platform, 'NavigationBar'>;

/** Passes the platform's component from `UiProvider` to each `Screen`. */
export const NavigationBarContext = createContext<NavigationBarPlatform>({
  NavigationBar: () => null,
});

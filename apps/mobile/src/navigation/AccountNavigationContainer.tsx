import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { useServices } from '../store/useServices';
import { useTheme } from '../theme';
import type { RouteParameters } from './routes';
import { useRouteRequests } from './useRouteRequests';

/** Holds the navigation state of one account, and opens the routes that were requested for it. */
export function AccountNavigationContainer({ children }: PropsWithChildren): ReactElement {
  const { platform } = useServices();
  const { isDark, colors } = useTheme();
  const navigator = useNavigationContainerRef<RouteParameters>();
  const [isReady, setIsReady] = useState(false);
  useRouteRequests(isReady ? navigator : null);

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigator}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
      onReady={() => {
        setIsReady(true);
        platform.lifecycle.hideSplashScreen().catch(platform.reportError);
      }}
    >
      {children}
    </NavigationContainer>
  );
}

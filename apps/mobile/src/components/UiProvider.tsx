import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { i18n } from '../i18n';
import { ThemeProvider, type Appearance } from '../theme';
import { NavigationBarContext, type NavigationBarPlatform } from './navigation-bar-context';
import { ToastHost } from './Toast';

interface UiProviderProps {
  readonly appearance: Appearance;
  readonly platform: NavigationBarPlatform;
  readonly children: ReactNode;
}

/** Everything that the shared components need above them. */
export function UiProvider({ appearance, platform, children }: UiProviderProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider appearance={appearance}>
              <NavigationBarContext value={platform}>{children}</NavigationBarContext>
              <ToastHost />
            </ThemeProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

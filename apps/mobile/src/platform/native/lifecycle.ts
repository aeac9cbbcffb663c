import { AppState, Platform, type AppStateStatus } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { AppLifecycle } from '../interfaces';

/** iOS is `inactive` under a system dialog or Control Centre, which still counts as foreground. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export const lifecycle: AppLifecycle = {
  isInForeground: () => isForegroundState(AppState.currentState),

  onChange(listener) {
    let wasInForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      if (isForegroundState(state) === wasInForeground) return;
      wasInForeground = !wasInForeground;
      listener(wasInForeground);
    });
    return () => subscription.remove();
  },

  onWindowFocus(listener) {
    if (Platform.OS !== 'android') return () => {};
    const subscription = AppState.addEventListener('focus', listener);
    return () => subscription.remove();
  },

  hideSplashScreen: () => BootSplash.hide({ fade: true }),
};

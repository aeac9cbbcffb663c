import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** While `isEnabled`, Android's back button runs `action` instead of leaving the screen. */
export function useBackAction(isEnabled: boolean, action: () => void): void {
  const runAction = useLatestCallback(action);
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        runAction();
        return true;
      });
      return () => subscription.remove();
    }, [isEnabled, runAction]),
  );
}

import { useReducedMotion } from 'react-native-reanimated';

import { durations } from './metrics';

/** Returns an animation's duration in milliseconds, or 0 if the system asks for reduced motion. */
export function useDuration(name: keyof typeof durations): number {
  return useReducedMotion() ? 0 : durations[name];
}

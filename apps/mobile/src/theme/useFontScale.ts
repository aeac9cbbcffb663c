import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './typography';

/** The factor by which body text is scaled, for sizes that must follow it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

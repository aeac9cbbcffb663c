import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createUseStyles, radius, useTheme } from '../../theme';

/** Four corner marks, in a view box of 100 by 100. */
const CORNER_MARKS =
  'M14 26v-9a3 3 0 0 1 3-3h9M74 14h9a3 3 0 0 1 3 3v9M86 74v9a3 3 0 0 1-3 3h-9M26 86h-9a3 3 0 0 1-3-3v-9';

/** A square frame around the camera's view. */
export function Viewfinder({ children }: { readonly children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.frame}>
      {children}
      <View aria-hidden style={styles.marks}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path d={CORNER_MARKS} fill="none" stroke={colors.accent} strokeLinecap="round" />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  frame: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  marks: { position: 'absolute', inset: 0, pointerEvents: 'none' },
}));

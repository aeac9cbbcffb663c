import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { palettes } from '../theme';

const { accent, textPrimary, background } = palettes.brand;
const WING_TIP_COLOR = '#F0563F';

/** The bird mark. Its beak and wing are pale, so draw it on the brand background. */
export function Logo({ size = 120 }: { readonly size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Path
          d="M8 64H56V44L46 20L76 24A20 20 0 0 1 96 44V64A44 44 0 0 1 52 108H8L26 86Z"
          fill={accent}
        />
        <Path d="M95 38L114 45L95 52Z" fill={textPrimary} />
        <Path d="M22 42A44 44 0 0 1 66 86A44 44 0 0 1 22 42Z" fill={textPrimary} />
        <Circle cx={22} cy={42} r={8} fill={WING_TIP_COLOR} />
        <Circle cx={82} cy={42} r={3.6} fill={background} />
      </Svg>
    </View>
  );
}

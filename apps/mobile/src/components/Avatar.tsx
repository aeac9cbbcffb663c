import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { radius } from '../theme';
import { CELL_SIZE, createAvatarPattern } from './avatar-pattern';

const MARGIN = 12;
const CANVAS_SIZE = 2 * (CELL_SIZE + MARGIN);
const VIEW_BOX = `${-MARGIN} ${-MARGIN} ${CANVAS_SIZE} ${CANVAS_SIZE}`;
const LARGE_SIZE = 64;

interface AvatarProps {
  /** The part of an address before the "@". */
  readonly accountId: string;
  readonly size?: number;
}

export const Avatar = memo(function Avatar({ accountId, size = 52 }: AvatarProps): ReactElement {
  const { background, shapes } = createAvatarPattern(accountId);
  const borderRadius = size < LARGE_SIZE ? radius.control : radius.card;
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius, backgroundColor: background }}
    >
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        {shapes.map(({ path, color, transform }, index) => (
          <Path key={index} d={path} fill={color} transform={transform} />
        ))}
      </Svg>
    </View>
  );
});

import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createUseStyles, sizes } from '../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The pressed state: `highlight` tints a transparent row, `fade` dims a filled control. */
  readonly feedback?: 'highlight' | 'fade';
  readonly style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a pressed state and the minimum touch target. */
export function Touchable({
  feedback = 'highlight',
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles[feedback]]}
      {...props}
    />
  );
}

const useStyles = createUseStyles((colors) => ({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  highlight: { backgroundColor: colors.pressed },
  fade: { opacity: 0.72 },
}));

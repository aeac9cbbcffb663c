import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createUseStyles, radius } from '../theme';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

interface BadgeProps {
  readonly count: number;
  /** What screen readers say instead of the bare number, such as "3 unread". */
  readonly label?: string;
  readonly style?: StyleProp<ViewStyle>;
}

/** Draws nothing for a count of zero. */
export function Badge({ count, label, style }: BadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text
        aria-label={label}
        variant="caption"
        font="bold"
        color="onAccent"
        maxFontSizeMultiplier={1.4}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  badge: {
    minWidth: 21,
    minHeight: 21,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.control,
    backgroundColor: colors.accent,
  },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createUseStyles, radius, spacing, type ColorName } from '../theme';
import { Text } from './Text';

interface TagProps {
  readonly label: string;
  readonly color?: ColorName;
}

/** A short status in an outline, such as "Invite only" or "Revoked". */
export function Tag({ label, color = 'textSecondary' }: TagProps): ReactElement {
  return (
    <View style={useStyles().tag}>
      <Text variant="caption" font="semibold" color={color} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
}));

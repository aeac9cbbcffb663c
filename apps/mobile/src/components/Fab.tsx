import type { ReactElement } from 'react';

import { createUseStyles, radius, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import type { IconButtonProps } from './IconButton';
import { Touchable } from './Touchable';
import { useBottomInset } from './useBottomInset';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FAB_CLEARANCE = sizes.fab + 2 * spacing.lg;

/** Floats at the bottom end corner of its parent. */
export function Fab({
  icon,
  label,
  onPress,
}: Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>): ReactElement {
  const styles = useStyles();
  const bottom = spacing.lg + useBottomInset();
  return (
    <Touchable
      aria-label={label}
      feedback="fade"
      onPress={() => onPress()}
      style={[styles.fab, { bottom }]}
    >
      <Icon icon={icon} size={24} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  fab: {
    position: 'absolute',
    end: spacing.gutter,
    width: sizes.fab,
    height: sizes.fab,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));

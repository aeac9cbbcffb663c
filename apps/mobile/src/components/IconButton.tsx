import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, type ColorName } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly onPress: () => void;
  readonly color?: ColorName;
  readonly iconSize?: number;
  readonly isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  iconSize,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon icon={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  disabled: { opacity: 0.4 },
});

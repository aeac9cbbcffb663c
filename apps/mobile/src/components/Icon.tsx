import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme, type ColorName } from '../theme';

interface IconProps {
  readonly icon: LucideIcon;
  readonly size?: number;
  readonly color?: ColorName;
  /** Give one only if no nearby text says the same. Without it, screen readers skip the icon. */
  readonly label?: string;
}

export function Icon({
  icon: Glyph,
  size = 22,
  color = 'textSecondary',
  label,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const glyph = <Glyph size={size} color={colors[color]} strokeWidth={1.8} />;
  return label === undefined ? (
    <View aria-hidden>{glyph}</View>
  ) : (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  );
}

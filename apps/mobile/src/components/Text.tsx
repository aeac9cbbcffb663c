import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  fonts,
  MAX_FONT_SCALE,
  maxFontScales,
  typography,
  useTheme,
  type ColorName,
  type FontName,
  type TextVariant,
} from '../theme';

export interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  /** Overrides the variant's font. */
  readonly font?: FontName;
  readonly align?: 'center' | 'right';
}

/** A nested `Text` inherits neither `variant` nor `color`: repeat them. */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  font,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        font && { fontFamily: fonts[font] },
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

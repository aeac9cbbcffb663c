import type { ReactElement, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { createUseStyles, MAX_FONT_SCALE, spacing, typography, useTheme } from '../theme';

export interface InputProps extends TextInputProps {
  readonly ref?: Ref<TextInput>;
}

/** A themed text input with no label or border. It fills the free width of a row. */
export function Input({ style, ...props }: InputProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      cursorColor={colors.accentText}
      selectionHandleColor={colors.accentText}
      // iOS draws the cursor in this colour and lightens it for a selection. Android uses it as is.
      selectionColor={Platform.OS === 'ios' ? colors.accentText : colors.selection}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createUseStyles((colors) => ({
  // No `lineHeight`: iOS shifts the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.textPrimary,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
}));

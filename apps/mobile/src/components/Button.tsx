import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import {
  createUseStyles,
  MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
  useLargeText,
  useTheme,
  type ColorName,
} from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: 'onAccent', feedback: 'fade', textVariant: 'body' },
  secondary: { color: 'textPrimary', feedback: 'highlight', textVariant: 'body' },
  danger: { color: 'background', feedback: 'fade', textVariant: 'body' },
  text: { color: 'accentText', feedback: 'highlight', textVariant: 'preview' },
  dangerText: { color: 'danger', feedback: 'highlight', textVariant: 'preview' },
} as const;

/** Two compact buttons must fit side by side in a card on a narrow screen. */
const MAX_COMPACT_FONT_SCALE = 1.5;

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof VARIANTS;
  /** Omitted with large text, where the label needs the whole width. */
  readonly icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  readonly isLoading?: boolean;
  readonly isDisabled?: boolean;
  /** Like `isDisabled`, but not dimmed: for a time so short that dimming would flicker. */
  readonly ignoresPresses?: boolean;
  /** A lower button, for use inside a card. */
  readonly isCompact?: boolean;
  /** Replaces `label` for screen readers, such as "Accept Priya" in a list of requests. */
  readonly accessibilityLabel?: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  ignoresPresses = false,
  isCompact = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  const { feedback, textVariant } = VARIANTS[variant];
  const color: ColorName = VARIANTS[variant].color;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading || ignoresPresses}
      feedback={feedback}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && !isLargeText && icon && <Icon icon={icon} size={18} color={color} />}
      <Text
        variant={textVariant}
        font="semibold"
        color={color}
        align="center"
        maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.outline },
  danger: { backgroundColor: colors.danger },
  text: { minHeight: sizes.touchTarget },
  dangerText: { minHeight: sizes.touchTarget },
  compact: { minHeight: sizes.touchTarget },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
}));

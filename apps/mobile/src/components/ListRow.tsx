import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { sizes, spacing, useLargeText, type ColorName } from '../theme';
import { Icon } from './Icon';
import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  neutral: { titleColor: 'textPrimary', iconColor: 'textSecondary' },
  accent: { titleColor: 'accentText', iconColor: 'accentText' },
  danger: { titleColor: 'danger', iconColor: 'danger' },
} as const;

export interface ListRowProps extends AccessibilityProps {
  /** A string, or an element such as `ContactName` or `AddressText`. */
  readonly title: ReactNode;
  readonly subtitle?: string;
  /** Decorative, and not drawn with large text. */
  readonly icon?: LucideIcon;
  /** Drawn where the icon would be, such as an `Avatar`. */
  readonly leading?: ReactNode;
  /** Drawn at the end of the row, or under the title with large text. */
  readonly value?: string;
  readonly valueColor?: ColorName;
  /** An element that takes no presses, such as a `Badge`. */
  readonly trailing?: ReactNode;
  /** A second control, beside the row's own touch target. */
  readonly action?: IconButtonProps;
  readonly hasChevron?: boolean;
  readonly tone?: keyof typeof TONES;
  readonly onPress?: () => void;
  /** Dims only `trailing`, so that a read-only choice stays legible. */
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  valueColor = 'textSecondary',
  trailing,
  action,
  hasChevron = false,
  tone = 'neutral',
  onPress,
  isDisabled = false,
  style,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isLargeText = useLargeText();
  const { titleColor, iconColor } = TONES[tone];
  const rowStyle = [styles.row, action && styles.rowWithAction, style];
  const valueText = Boolean(value) && (
    <Text
      variant="preview"
      color={valueColor}
      numberOfLines={isLargeText ? undefined : 1}
      style={!isLargeText && styles.value}
    >
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && !isLargeText ? <Icon icon={icon} color={iconColor} /> : leading}
      <View style={styles.texts}>
        {typeof title === 'string' ? <Text color={titleColor}>{title}</Text> : title}
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {isDisabled ? <View style={styles.disabled}>{trailing}</View> : trailing}
      {hasChevron && <Icon icon={ChevronRight} size={20} />}
    </>
  );
  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable
          disabled={isDisabled}
          onPress={() => onPress()}
          style={rowStyle}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={rowStyle} {...accessibilityProps}>
          {content}
        </View>
      )}
      {action && <IconButton iconSize={20} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  rowWithAction: { paddingEnd: 0 },
  disabled: { opacity: 0.4 },
  texts: { flex: 1, minWidth: 0 },
  value: { maxWidth: '50%' },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createUseStyles, radius, useLargeText } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const PADDING = 14;
const TEXT_COLORS = {
  warning: 'warning',
  danger: 'danger',
  info: 'textSecondary',
  success: 'accentText',
} as const;

interface BannerProps {
  /** Omitted with large text, where the message needs the whole width. */
  readonly icon: LucideIcon;
  readonly message: string;
  readonly tone?: keyof typeof TEXT_COLORS;
  readonly action?: { readonly label: string; readonly onPress: () => void };
  /** Makes a screen reader speak the message, for one that appears while the screen is open. */
  readonly isAnnounced?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** A condition that lasts, such as being offline. For the result of an action, use a toast. */
export function Banner({
  icon,
  message,
  tone = 'warning',
  action,
  isAnnounced = false,
  style,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useLargeText();
  const color = TEXT_COLORS[tone];
  useAnnouncement(isAnnounced ? message : null);
  return (
    <View style={[styles.banner, styles[tone], !isLargeText && styles.inline, style]}>
      <View accessible role="alert" style={styles.content}>
        {!isLargeText && <Icon icon={icon} size={18} color={color} />}
        <Text variant="note" font="medium" color={color} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="note" font="bold" color={tone === 'info' ? 'accentText' : color}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  banner: { borderRadius: radius.control, overflow: 'hidden' },
  inline: { flexDirection: 'row' },
  warning: { backgroundColor: colors.warningBackground },
  danger: { backgroundColor: colors.dangerBackground },
  success: { backgroundColor: colors.successBackground },
  info: { backgroundColor: colors.surface },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: PADDING,
    paddingVertical: 10,
  },
  message: { flex: 1, minWidth: 0 },
  action: { justifyContent: 'center', paddingHorizontal: PADDING },
}));

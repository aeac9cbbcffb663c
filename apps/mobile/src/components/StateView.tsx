import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { createUseStyles, radius, spacing, useDuration, useLargeText, useTheme } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useBottomInset } from './useBottomInset';

const ICON_COLORS = { neutral: 'accentText', warning: 'warning', danger: 'danger' } as const;

/** Most reads finish sooner, and a spinner would only flicker. */
const SPINNER_DELAY_MS = 300;
const FADE_IN = { from: { opacity: 0 }, to: { opacity: 1 } };

interface StateViewProps {
  readonly title: string;
  readonly message?: string;
  readonly icon?: LucideIcon;
  /** Drawn instead of an icon. */
  readonly illustration?: ReactNode;
  readonly tone?: keyof typeof ICON_COLORS;
  /** Buttons that say what to do next. */
  readonly children?: ReactNode;
}

/** An empty or blocking state. It fills its parent and scrolls. Large text displaces the picture. */
export function StateView({
  title,
  message,
  icon,
  illustration,
  tone = 'neutral',
  children,
}: StateViewProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useLargeText();
  const paddingBottom = spacing.xl + useBottomInset();
  return (
    <ScrollView
      contentContainerStyle={[styles.container, { paddingBottom }]}
      keyboardShouldPersistTaps="handled"
    >
      {!isLargeText && (
        <View style={styles.illustration}>
          {icon ? (
            <View style={[styles.tile, styles[tone]]}>
              <Icon icon={icon} size={32} color={ICON_COLORS[tone]} />
            </View>
          ) : (
            illustration
          )}
        </View>
      )}
      <Text role="heading" variant="headline" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {Boolean(children) && (
        <View style={[styles.actions, !isLargeText && styles.narrow]}>{children}</View>
      )}
    </ScrollView>
  );
}

interface ErrorViewProps extends Pick<StateViewProps, 'title' | 'message' | 'children'> {
  readonly onRetry: () => void;
}

export function ErrorView({ onRetry, children, ...props }: ErrorViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView icon={CircleAlert} tone="danger" {...props}>
      <Button variant="secondary" label={t('tryAgain')} onPress={onRetry} />
      {children}
    </StateView>
  );
}

export function LoadingView({ message }: Pick<StateViewProps, 'message'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const animationDuration = useDuration('fade');
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={message ?? t('loading')}
      style={[
        styles.container,
        {
          animationName: FADE_IN,
          animationDuration,
          animationDelay: SPINNER_DELAY_MS,
          animationFillMode: 'backwards',
        },
      ]}
    >
      <ActivityIndicator aria-hidden color={colors.accentText} />
      {Boolean(message) && (
        <Text variant="preview" color="textSecondary" align="center">
          {message}
        </Text>
      )}
    </Animated.View>
  );
}

const useStyles = createUseStyles((colors) => ({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
  illustration: { alignItems: 'center', marginBottom: spacing.sm },
  tile: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  neutral: { backgroundColor: colors.surface },
  warning: { backgroundColor: colors.warningBackground },
  danger: { backgroundColor: colors.dangerBackground },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
  narrow: { marginHorizontal: spacing.lg },
}));

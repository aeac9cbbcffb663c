import { useFocusEffect } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createStore, useStore } from 'zustand';

import { describeError } from '../i18n';
import {
  BrandScope,
  createUseStyles,
  radius,
  sizes,
  spacing,
  useDuration,
  useLargeText,
} from '../theme';
import { Icon } from './Icon';
import { useIsModalVisible } from './modal-queue';
import { Text } from './Text';

const TONES = {
  success: { icon: CircleCheck, color: 'accentText', visibilityMs: 3000 },
  info: { icon: Info, color: 'textSecondary', visibilityMs: 4000 },
  error: { icon: CircleAlert, color: 'danger', visibilityMs: 7000 },
} as const;

type ToastTone = keyof typeof TONES;

/** From the top of the safe area to a toast, in dp, on a screen that has only an app bar. */
const TOP_OFFSET = sizes.appBar + spacing.sm;

const toastClearance = createStore(() => 0);
/** The latest toast that `ToastHost` has not shown yet. */
const pendingToast = createStore<{ message: string; tone: ToastTone } | null>(() => null);

interface ToastClearanceProps extends ViewProps {
  /** For a header in place of the app bar. Its own padding is the gap above a toast. */
  readonly replacesAppBar?: boolean;
}

/** A bar at the top of a screen. While that screen has the focus, toasts appear under the bar. */
export function ToastClearance({
  replacesAppBar = false,
  ...viewProps
}: ToastClearanceProps): ReactElement {
  const [height, setHeight] = useState(0);
  const clearance = replacesAppBar ? Math.max(height - TOP_OFFSET, 0) : height;
  useFocusEffect(
    useCallback(() => {
      toastClearance.setState(clearance);
      return () => toastClearance.setState(0);
    }, [clearance]),
  );
  return <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)} {...viewProps} />;
}

/** Reports the result of an action. It appears once no sheet or dialog is visible. */
export function showToast(message: string, tone: ToastTone = 'success'): void {
  pendingToast.setState({ message, tone }, true);
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), 'error');
}

/** A tap dismisses it, because it may cover a control. */
function ToastCard({
  tone,
  message,
}: {
  readonly tone: ToastTone;
  readonly message?: string;
}): ReactElement {
  const styles = useStyles();
  const isLargeText = useLargeText();
  // The library reads `topOffset` once, and a toast can outlast the screen that raised it.
  const marginTop = useStore(toastClearance);
  return (
    <Pressable role="alert" onPress={() => Toast.hide()} style={[styles.toast, { marginTop }]}>
      {!isLargeText && <Icon icon={TONES[tone].icon} size={20} color={TONES[tone].color} />}
      <Text variant="preview" font="medium" style={styles.message}>
        {message}
      </Text>
    </Pressable>
  );
}

// The library keeps a hidden toast mounted, where screen readers would still find it.
const config: ToastConfig = {
  success: ({ isVisible, text1 }) => isVisible && <ToastCard tone="success" message={text1} />,
  info: ({ isVisible, text1 }) => isVisible && <ToastCard tone="info" message={text1} />,
  error: ({ isVisible, text1 }) => isVisible && <ToastCard tone="error" message={text1} />,
};

/** Draws toasts under the app bar, clear of the keyboard and of the screen's main action. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const duration = useDuration('fade');
  const toast = useStore(pendingToast);
  const isModalVisible = useIsModalVisible();

  // A modal has its own window, whose scrim would dim a toast.
  useEffect(() => {
    if (isModalVisible) {
      Toast.hide();
    } else if (toast !== null) {
      const { message, tone } = toast;
      Toast.show({ type: tone, text1: message, visibilityTime: TONES[tone].visibilityMs });
      AccessibilityInfo.announceForAccessibility(message);
      pendingToast.setState((latest) => (latest === toast ? null : latest), true);
    }
  }, [isModalVisible, toast]);

  // The brand colours stand out from the cards that a toast covers, in both themes.
  return (
    <BrandScope>
      <Toast
        config={config}
        topOffset={insets.top + TOP_OFFSET}
        animationConfig={{ type: 'timing', duration }}
      />
    </BrandScope>
  );
}

const useStyles = createUseStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  message: { flex: 1, minWidth: 0 },
}));

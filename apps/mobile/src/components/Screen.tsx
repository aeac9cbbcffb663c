import { useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StatusBar, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandScope, createUseStyles, spacing, useTheme } from '../theme';
import { ErrorText } from './ErrorText';
import { NavigationBarContext } from './navigation-bar-context';
import { BottomInsetContext, useBottomInset } from './useBottomInset';

/** The space kept under a focused field, so that its error stays visible above the keyboard. */
const FOCUSED_FIELD_MARGIN = 56;

interface BodyProps {
  /** The screen's main actions. They stay at the bottom, above the keyboard. */
  readonly footer?: ReactNode;
  /** Why the main action of a `scroll` layout failed, if no field is at fault. */
  readonly error?: string | null;
  readonly contentStyle?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

interface ScreenProps extends BodyProps {
  /** Stays at the top. Usually an `AppBar`. */
  readonly header?: ReactNode;
  /**
   * `scroll` scrolls the children inside the gutters. The others give them the whole area between
   * the header and the keyboard: `list` for a list or a `StateView`, which scrolls under the
   * system's bottom bar and adds `useBottomInset` to its padding, and `fixed` to stay above that bar.
   */
  readonly layout?: 'scroll' | 'list' | 'fixed';
  readonly isBrand?: boolean;
}

/** The root of every screen: background, system bars, safe areas and keyboard avoidance. */
export function Screen({ isBrand = false, ...props }: ScreenProps): ReactElement {
  const canvas = <Canvas {...props} />;
  return isBrand ? <BrandScope>{canvas}</BrandScope> : canvas;
}

function Canvas({ header, layout = 'scroll', ...bodyProps }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { NavigationBar } = useContext(NavigationBarContext);
  const barStyle = useTheme().isDark ? 'light-content' : 'dark-content';
  const { top, left, right, bottom } = useSafeAreaInsets();
  const bodyInset = layout === 'fixed' || Boolean(bodyProps.footer) ? 0 : bottom;
  return (
    <View
      style={[
        styles.canvas,
        {
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
          paddingBottom: bottom - bodyInset,
        },
      ]}
    >
      <StatusBar animated barStyle={barStyle} />
      <NavigationBar barStyle={barStyle} />
      {header}
      <BottomInsetContext value={bodyInset}>
        {layout === 'scroll' ? <ScrollingBody {...bodyProps} /> : <FixedBody {...bodyProps} />}
      </BottomInsetContext>
    </View>
  );
}

function ScrollingBody({ footer, error, contentStyle, children }: BodyProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  // The error stays behind the keyboard. Above it, large text would leave no room for the fields.
  useEffect(() => {
    if (error) Keyboard.dismiss();
  }, [error]);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        style={styles.body}
        contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      {error ? (
        <View style={styles.error}>
          <ErrorText message={error} />
        </View>
      ) : null}
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

function FixedBody({ footer, contentStyle, children }: BodyProps): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.body}>
      <View style={[styles.body, contentStyle]}>{children}</View>
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createUseStyles((colors) => ({
  canvas: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
  },
  error: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    backgroundColor: colors.background,
  },
}));

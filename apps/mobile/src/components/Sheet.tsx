import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createUseStyles, radius, spacing, useDuration } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';
import { SectionLabel } from './SectionLabel';
import { useCloseOnEvent } from './useCloseOnEvent';
import { useModalDismissal, type CloseModal, type ModalProps } from './useModalDismissal';

const HANDLE_HEIGHT = 4;
const HANDLE_MARGIN = 10;
const HANDLE_AREA_HEIGHT = HANDLE_HEIGHT + 2 * HANDLE_MARGIN;

const CloseSheetContext = createContext<CloseModal | null>(null);

interface SheetProps extends ModalProps {
  /** Names the sheet for screen readers. */
  readonly label: string;
  /** Also draws `label` at the top. */
  readonly showsLabel?: boolean;
  readonly children: ReactNode;
}

function isOwnTouch({ target, currentTarget }: GestureResponderEvent): boolean {
  return target === currentTarget;
}

/** A bottom sheet as tall as its content. Keep it mounted, and toggle `isVisible`. */
export function Sheet({
  label,
  showsLabel = false,
  children,
  ...modalProps
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const duration = useDuration('sheet');
  const { isOpen, closeModal, onHide, onDismiss } = useModalDismissal(modalProps);
  useCloseOnEvent('blur', isOpen, closeModal);
  useCloseOnEvent('beforeRemove', isOpen, closeModal);
  const sheet = useRef<{ open(): void; close(): void }>(null);
  const wasOpen = useRef(false);
  const [contentHeight, setContentHeight] = useState(0);

  // React Native's keyboard events miss the window of an Android modal, so the library's own
  // avoidance is off. The sheet extends behind the keyboard instead.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const topMargin = insets.top + spacing.xxl;
  const maxHeight = useWindowDimensions().height - topMargin;
  const height = Math.min(contentHeight + keyboardHeight + HANDLE_AREA_HEIGHT, maxHeight);

  // The library needs a fixed height. Calling `open` again animates to the newly measured one.
  useEffect(() => {
    if (isOpen) sheet.current?.open();
    else if (wasOpen.current) sheet.current?.close();
    wasOpen.current = isOpen;
  }, [isOpen, height]);

  const handleHide = useCallback(() => {
    wasOpen.current = false;
    // After a drag or the back button, a new height must not open the sheet again.
    closeModal();
    onHide?.();
  }, [closeModal, onHide]);

  return (
    <RawBottomSheet
      ref={sheet}
      height={height}
      openDuration={duration}
      closeDuration={duration}
      draggable
      closeOnPressBack
      closeOnPressMask={false}
      onClose={handleHide}
      customModalProps={{
        'aria-label': label,
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        onDismiss,
      }}
      customAvoidingViewProps={{
        enabled: false,
        behavior: undefined,
        onStartShouldSetResponder: isOwnTouch,
        onResponderRelease: () => closeModal(),
        onAccessibilityEscape: () => closeModal(),
      }}
      customStyles={{
        wrapper: [styles.scrim, { paddingTop: topMargin }],
        container: styles.sheet,
        draggableIcon: styles.handle,
      }}
    >
      <Pressable
        role="button"
        aria-label={t('close')}
        onPress={() => closeModal()}
        onAccessibilityTap={() => closeModal()}
        style={styles.closeButton}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(_width, measuredHeight) => setContentHeight(measuredHeight)}
        style={{ marginBottom: keyboardHeight }}
        contentContainerStyle={{
          paddingBottom: (keyboardHeight > 0 ? 0 : insets.bottom) + spacing.sm,
        }}
      >
        {showsLabel && <SectionLabel style={styles.label}>{label}</SectionLabel>}
        <CloseSheetContext value={closeModal}>{children}</CloseSheetContext>
      </ScrollView>
    </RawBottomSheet>
  );
}

/** Returns the function that closes the enclosing `Sheet` and then runs an action. */
export function useCloseSheet(): CloseModal {
  const closeSheet = useContext(CloseSheetContext);
  if (closeSheet === null) throw new Error('useCloseSheet was called outside a Sheet.');
  return closeSheet;
}

/** A row whose `onPress` runs after the sheet has closed. */
export function SheetAction({
  onPress,
  ...props
}: ListRowProps & { readonly onPress: () => void }): ReactElement {
  const closeSheet = useCloseSheet();
  return <ListRow style={useStyles().action} onPress={() => closeSheet(onPress)} {...props} />;
}

/** Puts content other than rows inside the sheet's gutters. */
export function SheetContent({ children }: { readonly children: ReactNode }): ReactElement {
  return <View style={useStyles().content}>{children}</View>;
}

const useStyles = createUseStyles((colors) => ({
  // The library's mask is a control that cannot be labelled. Centring leaves it no width, so screen
  // readers skip it, and the scrim behind it takes the taps.
  scrim: { alignItems: 'center', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: { height: HANDLE_HEIGHT, margin: HANDLE_MARGIN, backgroundColor: colors.border },
  // Makes the handle a button for screen readers. Touches pass through it and drag the sheet.
  closeButton: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: HANDLE_AREA_HEIGHT,
    pointerEvents: 'none',
  },
  label: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  action: { paddingHorizontal: spacing.gutter },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));

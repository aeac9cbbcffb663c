import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createUseStyles, radius, spacing, useDuration, useLargeText } from '../theme';
import { Button } from './Button';
import { Divider } from './Divider';
import { Text } from './Text';
import { useCloseOnEvent } from './useCloseOnEvent';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { useModalDismissal, type ModalProps } from './useModalDismissal';

interface ConfirmDialogProps extends ModalProps {
  readonly title: string;
  /** For a destructive action, names what is lost. */
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
  /** Runs first, with a spinner, while the dialog cannot be closed. It must not reject. */
  readonly beforeConfirm?: () => Promise<void>;
  /** Runs after `onClose`, once the dialog has left the screen. */
  readonly onConfirm?: () => void;
}

/** Asks before an action. Long text scrolls above the buttons. Keep it mounted, and toggle `isVisible`. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  beforeConfirm,
  onConfirm,
  ...modalProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useLargeText();
  // The library replaces a duration of 0 with one second.
  const duration = Math.max(useDuration('fade'), 1);
  const { isOpen, closeModal, onHide, onDismiss } = useModalDismissal(modalProps);
  const [isBusy, setIsBusy] = useState(false);
  const scrollView = useRef<ScrollView>(null);
  const isGuarded = useDoubleTapGuard(isOpen && isDestructive);

  function cancelDialog(): void {
    if (!isBusy) closeModal();
  }

  useCloseOnEvent('blur', isOpen, cancelDialog);

  async function confirmDialog(): Promise<void> {
    if (beforeConfirm) {
      setIsBusy(true);
      await beforeConfirm();
      setIsBusy(false);
    }
    closeModal(onConfirm);
  }

  return (
    <Modal
      isVisible={isOpen}
      aria-label={title}
      accessibilityViewIsModal
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      // The library's own backdrop is a control without a label. Screen readers use the buttons.
      customBackdrop={
        <Pressable aria-hidden tabIndex={-1} onPress={cancelDialog} style={styles.scrim} />
      }
      backdropOpacity={1}
      statusBarTranslucent
      onBackButtonPress={cancelDialog}
      // iOS ignores `persistentScrollbar`, and the end of a warning may be out of view.
      onModalShow={() => scrollView.current?.flashScrollIndicators()}
      onModalHide={onHide}
      onDismiss={onDismiss}
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View onAccessibilityEscape={cancelDialog} style={styles.dialog}>
        <ScrollView
          ref={scrollView}
          alwaysBounceVertical={false}
          persistentScrollbar
          contentContainerStyle={[styles.texts, isLargeText && styles.narrowPadding]}
        >
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </ScrollView>
        {/* Large text usually scrolls, and would end mid-line with nothing to mark the edge. */}
        {isLargeText && <Divider />}
        <View style={[styles.buttons, isLargeText && styles.narrowPadding]}>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            ignoresPresses={isGuarded}
            isLoading={isBusy}
            onPress={() => void confirmDialog()}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('cancel')}
            isDisabled={isBusy}
            onPress={cancelDialog}
          />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createUseStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dialog: {
    flexShrink: 1,
    overflow: 'hidden',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  texts: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.sm },
  buttons: { gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.md },
  narrowPadding: { padding: spacing.lg },
}));

import { buildQuotePreview, type Message } from '@waxwing/client';
import List from 'lucide-react-native/icons/list';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Icon,
  IconButton,
  Sheet,
  SheetAction,
  Text,
  ToastClearance,
  Touchable,
  useCloseSheet,
} from '../../components';
import { formatDayAndTime } from '../../i18n';
import { createUseStyles, spacing } from '../../theme';
import { useMessageContext } from './useMessageContext';

/** Shows one pin. A tap jumps to it and shows the next, so repeated taps step through them all. */
export function PinnedBar({ pins }: { readonly pins: readonly Message[] }): ReactElement | null {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const { jumpToMessage } = useMessageContext();
  const [shownSequence, setShownSequence] = useState<number | undefined>();
  const [isListVisible, setIsListVisible] = useState(false);
  const index = Math.max(
    pins.findIndex(({ sequence }) => sequence === shownSequence),
    0,
  );
  const pin = pins[index];
  if (pin === undefined) return null;

  return (
    <ToastClearance style={styles.bar}>
      <Touchable
        style={styles.pin}
        onPress={() => {
          jumpToMessage(pin.sequence);
          setShownSequence(pins[index + 1]?.sequence);
        }}
      >
        <Icon icon={Pin} size={18} color="accentText" />
        <View style={styles.texts}>
          <Text variant="label" color="accentText" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {t('pins.position', { position: index + 1, count: pins.length })}
          </Text>
          <Text variant="note" numberOfLines={1}>
            {buildQuotePreview(pin.body)}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={List}
        iconSize={20}
        label={t('pins.list')}
        onPress={() => setIsListVisible(true)}
      />
      <Sheet
        label={t('pins.list')}
        showsLabel
        isVisible={isListVisible}
        onClose={() => setIsListVisible(false)}
      >
        {pins.map((message) => (
          <PinRow key={message.sequence} message={message} />
        ))}
      </Sheet>
    </ToastClearance>
  );
}

function PinRow({ message }: { readonly message: Message }): ReactElement {
  const { t } = useTranslation('conversation');
  const { authors, jumpToMessage, runAction } = useMessageContext();
  const closeSheet = useCloseSheet();
  const text = buildQuotePreview(message.body);
  return (
    <SheetAction
      title={text}
      subtitle={t('pins.details', {
        author: authors[message.direction],
        time: formatDayAndTime(message.time),
      })}
      onPress={() => jumpToMessage(message.sequence)}
      action={{
        icon: PinOff,
        label: t('pins.unpin', { text }),
        onPress: () => closeSheet(() => runAction('unpin', message)),
      }}
    />
  );
}

const useStyles = createUseStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  pin: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: 18,
    paddingVertical: 6,
  },
  texts: { flex: 1, minWidth: 0 },
}));

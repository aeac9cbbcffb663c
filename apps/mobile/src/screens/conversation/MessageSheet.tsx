import type { Message } from '@waxwing/client';
import Copy from 'lucide-react-native/icons/copy';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Reply from 'lucide-react-native/icons/reply';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet, SheetAction, SheetContent, Text } from '../../components';
import { describeContent, formatDayAndTime, formatSingleLine } from '../../i18n';
import { createUseStyles, radius, spacing } from '../../theme';
import { listMessageActions } from './message-actions';
import { useMessageContext } from './useMessageContext';

const ACTION_ICONS = {
  retry: RotateCw,
  reply: Reply,
  pin: Pin,
  unpin: PinOff,
  copy: Copy,
  delete: Trash2,
};

interface MessageSheetProps {
  /** Null hides the sheet. */
  readonly message: Message | null;
  readonly onClose: () => void;
}

export function MessageSheet({ message, onClose }: MessageSheetProps): ReactElement {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const { actionLabels, canSend, contactHost, runAction } = useMessageContext();
  return (
    <Sheet label={t('actions.title')} isVisible={message !== null} onClose={onClose}>
      {message && (
        <>
          <SheetContent>
            <View accessible style={styles.preview}>
              <Text numberOfLines={3}>
                {formatSingleLine(describeContent(message.type, message.body))}
              </Text>
              <Text variant="caption" color="textSecondary">
                {t('message.details', {
                  state: t(`state.${message.state ?? 'received'}`),
                  time: formatDayAndTime(message.time),
                })}
              </Text>
              {message.state === 'queued' && (
                <Text variant="caption" color="textSecondary">
                  {t('message.waiting', { contactHost })}
                </Text>
              )}
            </View>
          </SheetContent>
          {listMessageActions(message, canSend).map((action) => (
            <SheetAction
              key={action}
              icon={ACTION_ICONS[action]}
              title={actionLabels[action]}
              tone={action === 'delete' ? 'danger' : 'neutral'}
              onPress={() => runAction(action, message)}
            />
          ))}
        </>
      )}
    </Sheet>
  );
}

const useStyles = createUseStyles((colors) => ({
  preview: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
}));

import { buildQuotePreview, type Conversation, type Message } from '@waxwing/client';
import { countCharacters, MAX_BODY_LENGTH } from '@waxwing/protocol';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { CharacterCounter, ErrorText, Icon, IconButton, Input, Touchable } from '../../components';
import { useBackAction } from '../../navigation/useBackAction';
import { useServices } from '../../store/useServices';
import { createUseStyles, radius, sizes, spacing, useLargeText } from '../../theme';
import { INCOMING_TONE } from './bubble-tones';
import { QuoteBlock } from './QuoteBlock';
import { useDraft } from './useDraft';
import { useMessageContext } from './useMessageContext';

/** The counter appears from this length. */
const COUNTER_THRESHOLD = MAX_BODY_LENGTH - 400;

/** The field stops growing at this share of the window, which leaves room beside a keyboard. */
const MAX_HEIGHT_SHARE = 0.18;

/** Outside the input, whose own padding scrolls away with its text. */
const FIELD_PADDING = 8;

interface ComposerProps {
  readonly conversation: Conversation;
  readonly isActive: boolean;
  /** The message being replied to. */
  readonly original: Message | null;
  readonly onCancelReply: () => void;
  readonly onSend: (text: string) => Promise<void>;
}

/** The text lives here, so a keystroke renders nothing else. Text past the limit is never cut. */
export function Composer({
  conversation,
  isActive,
  original,
  onCancelReply,
  onSend,
}: ComposerProps): ReactElement {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_SHARE;
  const { text, setText, submitText } = useDraft(conversation, isActive);
  const { lifecycle } = useServices().platform;
  const input = useRef<TextInput>(null);
  useBackAction(original !== null, onCancelReply);
  useEffect(() => {
    if (original === null) return undefined;
    input.current?.focus();

    // Android shows no keyboard until the closing sheet has returned the focus to the app's window.
    const unsubscribe = lifecycle.onWindowFocus(() => {
      unsubscribe();
      if (input.current?.isFocused()) KeyboardController.setFocusTo('current');
    });
    return unsubscribe;
  }, [lifecycle, original]);

  const body = text.trim();
  const length = countCharacters(body);
  const isTooLong = length > MAX_BODY_LENGTH;
  const canSend = length > 0 && !isTooLong;
  return (
    <View style={styles.composer}>
      {original && <ReplyPreview original={original} onCancel={onCancelReply} />}
      {length >= COUNTER_THRESHOLD && (
        <View style={styles.limit}>
          <View style={styles.fill}>
            {isTooLong && <ErrorText message={t('composer.tooLong')} />}
          </View>
          <CharacterCounter text={body} limit={MAX_BODY_LENGTH} />
        </View>
      )}
      <View style={styles.row}>
        <View style={styles.field}>
          <Input
            ref={input}
            multiline
            aria-label={t('composer.label')}
            placeholder={t('composer.label')}
            value={text}
            onChangeText={setText}
            hitSlop={FIELD_PADDING}
            style={[styles.input, { maxHeight }]}
          />
        </View>
        <Touchable
          aria-label={t('composer.send')}
          disabled={!canSend}
          onPress={() => void submitText(onSend)}
          feedback="fade"
          style={[styles.sendButton, canSend && styles.enabledSendButton]}
        >
          <Icon icon={ArrowUp} color={canSend ? 'onAccent' : 'textSecondary'} />
        </Touchable>
      </View>
    </View>
  );
}

interface ReplyPreviewProps {
  readonly original: Message;
  readonly onCancel: () => void;
}

function ReplyPreview({ original, onCancel }: ReplyPreviewProps): ReactElement {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const { authors } = useMessageContext();
  const title =
    original.direction === 'in'
      ? t('composer.replyingTo', { name: authors.in })
      : t('composer.replyingToSelf');
  return (
    <View style={styles.reply}>
      <View accessible style={styles.fill}>
        <QuoteBlock
          title={title}
          text={buildQuotePreview(original.body)}
          tone={INCOMING_TONE}
          lineCount={useLargeText() ? 1 : 2}
        />
      </View>
      <IconButton icon={X} label={t('composer.cancelReply')} onPress={onCancel} />
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  composer: { gap: spacing.sm, paddingHorizontal: 14, paddingTop: 10, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  reply: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  limit: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  fill: { flex: 1, minWidth: 0 },
  field: {
    flex: 1,
    flexDirection: 'row',
    paddingVertical: FIELD_PADDING,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  input: {
    minHeight: sizes.touchTarget - 2 * FIELD_PADDING,
    paddingHorizontal: 14,
    paddingTop: 6,
    paddingBottom: 6,
  },
  sendButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  enabledSendButton: { backgroundColor: colors.accent },
}));

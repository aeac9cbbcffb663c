import { buildQuotePreview, type Conversation, type DraftOriginal } from '@waxwing/client';
import { countCharacters, isInvisibleText, MAX_BODY_LENGTH } from '@waxwing/protocol';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { CharacterCounter, ErrorText, Icon, IconButton, Input, Touchable } from '../../components';
import { useBackAction } from '../../navigation/useBackAction';
import { useServices } from '../../store/useServices';
import { createUseStyles, radius, sizes, spacing, useLargeText } from '../../theme';
import { INCOMING_TONE } from './bubble-tones';
import { QuoteBlock } from './QuoteBlock';
import { useDraft, type Draft } from './useDraft';
import { useMessageContext } from './useMessageContext';

/** The counter appears from this length. */
const COUNTER_THRESHOLD = MAX_BODY_LENGTH - 400;

/** The field stops growing at this share of the window, which leaves room beside a keyboard. */
const MAX_HEIGHT_SHARE = 0.18;

/** Outside the input, whose own padding scrolls away with its text. */
const FIELD_PADDING = 8;

export interface ComposerHandle {
  readonly startReply: (original: DraftOriginal) => void;
  /** Does nothing unless the draft replies to the message at `sequence`. */
  readonly cancelReplyTo: (sequence: number) => void;
}

interface ComposerProps {
  readonly ref: Ref<ComposerHandle>;
  readonly conversation: Conversation;
  readonly isActive: boolean;
  readonly onSend: (draft: Draft) => Promise<void>;
}

/** The draft is state of this component, so a keystroke renders nothing else. Text is never cut. */
export function Composer({ ref, conversation, isActive, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_SHARE;
  const { draft, updateDraft, submitDraft } = useDraft(conversation, isActive);
  const { text, original } = draft;
  const body = text.trim();

  const cancelReply = (): void => updateDraft({ original: null });
  // With text in the field, the back button leaves the chat and the draft keeps its reply.
  useBackAction(original !== null && body === '', cancelReply);
  useImperativeHandle(ref, () => ({
    startReply: (message) => updateDraft({ original: message }),
    cancelReplyTo: (sequence) => {
      if (original?.sequence === sequence) cancelReply();
    },
  }));

  const { lifecycle } = useServices().platform;
  const input = useRef<TextInput>(null);
  const [restoredOriginal] = useState(original);
  // Starting a reply opens the keyboard. Opening a chat does not.
  useEffect(() => {
    if (original === null || original === restoredOriginal) return undefined;
    input.current?.focus();

    // Android shows no keyboard until the closing sheet has returned the focus to the app's window.
    const unsubscribe = lifecycle.onWindowFocus(() => {
      unsubscribe();
      if (input.current?.isFocused()) KeyboardController.setFocusTo('current');
    });
    return unsubscribe;
  }, [lifecycle, original, restoredOriginal]);

  const length = countCharacters(body);
  const isTooLong = length > MAX_BODY_LENGTH;
  const canSend = !isInvisibleText(body) && !isTooLong;
  return (
    <View style={styles.composer}>
      {original && <ReplyPreview original={original} onCancel={cancelReply} />}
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
            onChangeText={(nextText) => updateDraft({ text: nextText })}
            hitSlop={FIELD_PADDING}
            style={[styles.input, { maxHeight }]}
          />
        </View>
        <Touchable
          aria-label={t('composer.send')}
          disabled={!canSend}
          onPress={() => void submitDraft(onSend)}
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
  readonly original: DraftOriginal;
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

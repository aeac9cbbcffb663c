import type { Message, Quote } from '@waxwing/client';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text, Touchable } from '../../components';
import { describeContent, i18n } from '../../i18n';
import { radius, spacing, useLargeText, useTheme } from '../../theme';
import { getBubbleTone, type BubbleTone } from './bubble-tones';
import { describeFailure, describeMessage, describeQuote } from './describe-message';
import { listMessageActions } from './message-actions';
import { splitLinks, type TextSegment } from './message-text';
import { MessageBody } from './MessageBody';
import { QuoteBlock } from './QuoteBlock';
import { useMessageContext, type MessageContextValue } from './useMessageContext';

const LONG_PRESS_DELAY_MS = 350;
const TAIL_RADIUS = 2;
/** Extends a one-line bubble to the minimum touch target. */
const HIT_SLOP = { top: 5, bottom: 5 };

export function MessageBubble({ message }: { readonly message: Message }): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  const context = useMessageContext();
  const { canOpenLinks, canSend, runAction } = context;
  const { body, quote } = message;
  const segments = useMemo(
    () => (canOpenLinks ? splitLinks(body) : [{ text: body, url: null }]),
    [body, canOpenLinks],
  );
  const tone = getBubbleTone(message);
  const failure = describeFailure(message, context);
  const canRetry = listMessageActions(message, canSend).includes('retry');
  const retrySending = canRetry ? (): void => runAction('retry', message) : undefined;
  const handlersByLabel = getAccessibilityHandlers(message, segments, context);
  const column = [isLargeText ? styles.wideColumn : styles.column, styles[message.direction]];

  return (
    <>
      <Touchable
        role="article"
        aria-label={describeMessage(message, context)}
        accessibilityActions={[...handlersByLabel.keys()].map((label) => ({ name: label, label }))}
        onAccessibilityAction={(event) => handlersByLabel.get(event.nativeEvent.actionName)?.()}
        onPress={retrySending}
        onLongPress={() => context.openActions(message)}
        delayLongPress={LONG_PRESS_DELAY_MS}
        hitSlop={HIT_SLOP}
        feedback="fade"
        style={[
          styles.bubble,
          column,
          message.direction === 'in' ? styles.incomingTail : styles.outgoingTail,
          { backgroundColor: colors[tone.fill] },
        ]}
      >
        {quote && (
          <BubbleQuote quote={quote} tone={tone} onLongPress={() => context.openActions(message)} />
        )}
        <MessageBody message={message} segments={segments} tone={tone} />
      </Touchable>
      {failure !== null && <FailureNote reason={failure} onRetry={retrySending} style={column} />}
    </>
  );
}

/** A screen reader treats the bubble as one element, so its quote and links are actions too. */
function getAccessibilityHandlers(
  message: Message,
  segments: readonly TextSegment[],
  context: MessageContextValue,
): Map<string, () => void> {
  const { actionLabels, canSend, runAction, jumpToMessage, openLink } = context;
  const handlersByLabel = new Map<string, () => void>();
  for (const action of listMessageActions(message, canSend)) {
    handlersByLabel.set(actionLabels[action], () => runAction(action, message));
  }
  const { quote } = message;
  if (quote?.isDeleted === false) {
    const label = i18n.t('conversation:actions.showOriginal');
    handlersByLabel.set(label, () => jumpToMessage(quote.sequence));
  }
  for (const { text, url } of segments) {
    if (url === null) continue;
    const label = i18n.t('conversation:actions.openLink', { link: text });
    handlersByLabel.set(label, () => openLink(url));
  }
  return handlersByLabel;
}

interface FailureNoteProps {
  readonly reason: string;
  /** Undefined while the message cannot be sent again. */
  readonly onRetry: (() => void) | undefined;
  readonly style: StyleProp<ViewStyle>;
}

function FailureNote({ reason, onRetry, style }: FailureNoteProps): ReactElement {
  const { t } = useTranslation('conversation');
  return (
    <Touchable
      disabled={!onRetry}
      onPress={onRetry}
      feedback="fade"
      style={[styles.failure, style]}
    >
      <Text variant="caption" font="semibold" color="danger" align="right">
        {t(onRetry ? 'message.tapToRetry' : 'state.failed')}
      </Text>
      <Text variant="caption" color="textSecondary" align="right">
        {reason}
      </Text>
    </Touchable>
  );
}

interface BubbleQuoteProps {
  readonly quote: Quote;
  readonly tone: BubbleTone;
  readonly onLongPress: () => void;
}

function BubbleQuote({ quote, tone, onLongPress }: BubbleQuoteProps): ReactElement {
  const context = useMessageContext();
  const label = describeQuote(quote, context);
  if (quote.isDeleted) {
    return (
      <View style={styles.quote}>
        <QuoteBlock text={label} tone={tone} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      onPress={() => context.jumpToMessage(quote.sequence)}
      onLongPress={onLongPress}
      delayLongPress={LONG_PRESS_DELAY_MS}
      feedback="fade"
      style={styles.quote}
    >
      <QuoteBlock
        title={context.authors[quote.direction]}
        text={describeContent(quote.type, quote.preview)}
        tone={tone}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: '80%' },
  wideColumn: { maxWidth: '92%' },
  in: { alignSelf: 'flex-start' },
  out: { alignSelf: 'flex-end' },
  bubble: {
    minHeight: 0,
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  incomingTail: { borderBottomStartRadius: TAIL_RADIUS },
  outgoingTail: { borderBottomEndRadius: TAIL_RADIUS },
  quote: { marginHorizontal: -spacing.xs },
  failure: { paddingVertical: spacing.xs },
});

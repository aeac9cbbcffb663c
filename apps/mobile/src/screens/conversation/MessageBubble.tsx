import type { Message, Quote } from '@waxwing/client';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../../components';
import { describeContent } from '../../i18n';
import { radius, spacing, useLargeText, useTheme } from '../../theme';
import { getBubbleTone, type BubbleTone } from './bubble-tones';
import { describeFailure, describeMessage, describeQuote } from './describe-message';
import { listMessageActions } from './message-actions';
import { splitLinks } from './message-text';
import { MessageBody } from './MessageBody';
import { QuoteBlock } from './QuoteBlock';
import { useMessageContext } from './useMessageContext';

const LONG_PRESS_DELAY_MS = 350;
const TAIL_RADIUS = 2;
/** Extends a one-line bubble to the minimum touch target. */
const HIT_SLOP = { top: 5, bottom: 5 };

export function MessageBubble({ message }: { readonly message: Message }): ReactElement {
  const { t } = useTranslation('conversation');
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
  const actions = listMessageActions(message, canSend);
  const canRetry = actions.includes('retry');
  const retrySending = (): void => runAction('retry', message);

  // A screen reader treats the bubble as one element, so its quote and links are actions too.
  const handlersByLabel = new Map<string, () => void>(
    actions.map((action) => [t(`actions.${action}`), () => runAction(action, message)]),
  );
  if (quote?.isDeleted === false) {
    handlersByLabel.set(t('actions.showOriginal'), () => context.jumpToMessage(quote.sequence));
  }
  for (const { text, url } of segments) {
    if (url)
      handlersByLabel.set(t('actions.openLink', { link: text }), () => context.openLink(url));
  }

  return (
    <View style={[styles.column, isLargeText && styles.wideColumn, styles[message.direction]]}>
      <Touchable
        role="article"
        aria-label={describeMessage(message, context)}
        accessibilityActions={[...handlersByLabel.keys()].map((label) => ({ name: label, label }))}
        onAccessibilityAction={(event) => handlersByLabel.get(event.nativeEvent.actionName)?.()}
        onPress={canRetry ? retrySending : undefined}
        onLongPress={() => context.openActions(message)}
        delayLongPress={LONG_PRESS_DELAY_MS}
        hitSlop={HIT_SLOP}
        feedback="fade"
        style={[
          styles.bubble,
          message.direction === 'in' ? styles.incomingTail : styles.outgoingTail,
          { backgroundColor: colors[tone.fill] },
        ]}
      >
        {quote && (
          <BubbleQuote quote={quote} tone={tone} onLongPress={() => context.openActions(message)} />
        )}
        <MessageBody message={message} segments={segments} tone={tone} />
      </Touchable>
      {failure !== null && (
        <Touchable
          disabled={!canRetry}
          onPress={retrySending}
          feedback="fade"
          style={styles.failure}
        >
          <Text variant="caption" font="semibold" color="danger" align="right">
            {t(canRetry ? 'message.tapToRetry' : 'state.failed')}
          </Text>
          <Text variant="caption" color="textSecondary" align="right">
            {failure}
          </Text>
        </Touchable>
      )}
    </View>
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
  in: { alignSelf: 'flex-start', alignItems: 'flex-start' },
  out: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    minHeight: 0,
    maxWidth: '100%',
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

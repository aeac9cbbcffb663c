import type { Message } from '@waxwing/client';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, MessageStateIcon, Text } from '../../components';
import { describeContent, formatTimeOfDay } from '../../i18n';
import { spacing, useFontScale } from '../../theme';
import type { BubbleTone } from './bubble-tones';
import { isRightToLeft, type TextSegment } from './message-text';
import { useMessageContext } from './useMessageContext';

const ICON_SIZE = 14;
const ICON_GAP = 3;
/** An upper bound on the mean width of a timestamp's characters. */
const TIMESTAMP_CHARACTER_WIDTH = 6.2;

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const END_OF_ISOLATE = '\u2069';

interface MessageBodyProps {
  readonly message: Message;
  readonly segments: readonly TextSegment[];
  readonly tone: BubbleTone;
}

/** A message's text, with its time and state at the end of the last line if they fit there. */
export function MessageBody({ message, segments, tone }: MessageBodyProps): ReactElement {
  const { openLink, openActions } = useMessageContext();
  const scale = useFontScale();
  const time = formatTimeOfDay(message.time);
  const iconSize = ICON_SIZE * Math.sqrt(scale);
  const iconCount = Number(message.isPinned) + Number(message.state !== null);
  const detailsWidth =
    time.length * TIMESTAMP_CHARACTER_WIDTH * scale + iconCount * (iconSize + ICON_GAP);
  const isText = message.type === 'text';
  // A right-to-left line ends on the left, so the details take a line of their own.
  const hasOwnLine = isRightToLeft(message.body);

  return (
    <View>
      <Text color={isText ? tone.text : tone.details} style={hasOwnLine && styles.rightToLeft}>
        {!isText && describeContent(message.type, message.body)}
        {segments.map(({ text, url }, index) =>
          url === null ? (
            text
          ) : (
            <Text
              key={index}
              role="link"
              color={tone.emphasis}
              style={styles.link}
              onPress={() => openLink(url)}
              onLongPress={() => openActions(message)}
            >
              {LEFT_TO_RIGHT_ISOLATE + text + END_OF_ISOLATE}
            </Text>
          ),
        )}
        {!hasOwnLine && <View style={[styles.spacer, { width: detailsWidth + spacing.sm }]} />}
      </Text>
      <View style={[styles.details, !hasOwnLine && styles.overlay]}>
        {message.isPinned && <Icon icon={Pin} size={iconSize - 2} color={tone.details} />}
        <Text variant="timestamp" color={tone.details}>
          {time}
        </Text>
        {message.state && (
          <MessageStateIcon state={message.state} size={iconSize} color={tone.details} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  link: { textDecorationLine: 'underline' },
  spacer: { height: 1 },
  details: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: ICON_GAP },
  overlay: { position: 'absolute', end: 0, bottom: 0 },
});

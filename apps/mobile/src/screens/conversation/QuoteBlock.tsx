import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';
import { spacing, useTheme } from '../../theme';
import type { BubbleTone } from './bubble-tones';

interface QuoteBlockProps {
  readonly title?: string;
  readonly text: string;
  readonly tone: BubbleTone;
  readonly lineCount?: number;
}

/** The look of a quoted message, in a bubble and above the composer. */
export function QuoteBlock({ title, text, tone, lineCount }: QuoteBlockProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.block,
        { backgroundColor: colors[tone.shade], borderStartColor: colors[tone.emphasis] },
      ]}
    >
      {title !== undefined && (
        <Text variant="caption" font="semibold" color={tone.emphasis} numberOfLines={1}>
          {title}
        </Text>
      )}
      <Text variant="note" color={tone.text} numberOfLines={lineCount}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderStartWidth: 3,
    borderRadius: 3,
  },
});

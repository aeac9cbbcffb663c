import type { WindowEntry } from '@waxwing/client';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, memoizeRow, SectionLabel, Text } from '../../components';
import { describeContent, formatDay } from '../../i18n';
import { useCurrentDay } from '../../store/useCurrentDay';
import { createUseStyles, radius, spacing } from '../../theme';
import type { Row } from './build-rows';
import { MessageBubble } from './MessageBubble';
import { Swipeable } from './SwipeToReply';

interface MessageRowProps {
  readonly row: Row;
  readonly isHighlighted: boolean;
}

export const MessageRow = memoizeRow(function MessageRow({
  row: { entry, startsDay, unreadCount, continuesRun },
  isHighlighted,
}: MessageRowProps): ReactElement {
  const styles = useStyles();
  const isNotice = entry.type === 'placeholder' || entry.type === 'unrecoverable';
  return (
    <View style={!continuesRun && styles.startOfRun}>
      {startsDay && <DaySeparator time={entry.time} />}
      {unreadCount > 0 && <UnreadDivider count={unreadCount} />}
      <Swipeable sequence={entry.sequence} style={styles.content}>
        {isHighlighted && <View testID="message-highlight" style={styles.highlight} />}
        {isNotice ? <RecoveryNotice entry={entry} /> : <MessageBubble message={entry} />}
      </Swipeable>
    </View>
  );
});

function DaySeparator({ time }: { readonly time: number }): ReactElement {
  const styles = useStyles();
  const today = useCurrentDay();
  return (
    <SectionLabel align="center" style={styles.day}>
      {formatDay(time, today)}
    </SectionLabel>
  );
}

function UnreadDivider({ count }: { readonly count: number }): ReactElement {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <SectionLabel color="accentText">{t('unreadDivider', { count })}</SectionLabel>
      <View style={styles.line} />
    </View>
  );
}

/** One notice for a whole run of messages that could not be decrypted. */
function RecoveryNotice({ entry }: { readonly entry: WindowEntry }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.notice}>
      <Icon icon={entry.type === 'placeholder' ? RefreshCw : CircleAlert} size={16} />
      <Text variant="caption" color="textSecondary" style={styles.noticeText}>
        {describeContent(entry.type, entry.body, entry.runLength)}
      </Text>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  startOfRun: { paddingTop: spacing.sm },
  day: { paddingTop: spacing.sm, paddingBottom: 10 },
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  content: { paddingHorizontal: 14, paddingVertical: 1 },
  highlight: {
    position: 'absolute',
    top: -1,
    bottom: -1,
    start: 0,
    end: 0,
    backgroundColor: colors.accentText,
    opacity: 0.25,
  },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '92%',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.card,
  },
  noticeText: { flexShrink: 1 },
}));

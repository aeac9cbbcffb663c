import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@waxwing/client';
import Ban from 'lucide-react-native/icons/ban';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Icon, memoizeRow, MessageStateIcon, Text } from '../../components';
import { formatListTime } from '../../i18n';
import { useLargeText } from '../../theme';
import { getChatPreview } from './chat-preview';
import { RowFrame, rowStyles } from './RowFrame';

interface ChatRowProps {
  readonly conversation: Conversation;
  readonly currentDay: number;
}

export const ChatRow = memoizeRow(function ChatRow({
  conversation,
  currentDay,
}: ChatRowProps): ReactElement {
  const { t } = useTranslation(['chats', 'conversation']);
  const navigation = useNavigation();
  const isLargeText = useLargeText();
  const { contact, time, hasPinnedMessage } = conversation;
  const { kind, text, state } = getChatPreview(conversation);
  const unreadCount = kind === 'blocked' ? 0 : conversation.unreadCount;
  return (
    <RowFrame
      contact={contact}
      time={formatListTime(time, currentDay)}
      isUnread={unreadCount > 0}
      onPress={() => navigation.navigate('Conversation', { contactId: contact.id })}
      markers={
        <>
          {hasPinnedMessage && <Icon icon={Pin} size={16} label={t('row.pinned')} />}
          <Badge count={unreadCount} label={t('row.unreadCount', { count: unreadCount })} />
        </>
      }
    >
      {kind === 'blocked' && <Icon icon={Ban} size={15} />}
      {state !== null && (
        <MessageStateIcon
          state={state}
          size={15}
          color={state === 'failed' ? 'danger' : 'textSecondary'}
          label={state === 'failed' ? undefined : t(`conversation:state.${state}`)}
        />
      )}
      <Text
        variant="preview"
        color={unreadCount > 0 ? 'textPrimary' : 'textSecondary'}
        numberOfLines={isLargeText ? 2 : 1}
        style={rowStyles.fill}
      >
        {kind === 'draft' && (
          <Text variant="preview" color="accentText">{`${t('row.draft')} `}</Text>
        )}
        {state === 'failed' && (
          <Text variant="preview" color="danger">{`${t('row.failed')} `}</Text>
        )}
        {text}
      </Text>
    </RowFrame>
  );
});

import { useNavigation } from '@react-navigation/native';
import { buildSnippet, type MessageMatch } from '@waxwing/client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { memoizeRow, Text } from '../../components';
import { formatListTime } from '../../i18n';
import { RowFrame, rowStyles } from './RowFrame';

interface MessageMatchRowProps {
  readonly match: MessageMatch;
  readonly query: string;
  readonly currentDay: number;
}

export const MessageMatchRow = memoizeRow(function MessageMatchRow({
  match: { contact, sequence, direction, body, time },
  query,
  currentDay,
}: MessageMatchRowProps): ReactElement {
  const { t } = useTranslation('chats');
  const navigation = useNavigation();
  return (
    <RowFrame
      contact={contact}
      time={formatListTime(time, currentDay)}
      onPress={() => navigation.navigate('Conversation', { contactId: contact.id, sequence })}
    >
      <Text variant="preview" color="textSecondary" numberOfLines={2} style={rowStyles.fill}>
        {direction === 'out' && `${t('row.you')} `}
        {buildSnippet(body, query).map(({ text, isMatch }, index) =>
          isMatch ? (
            <Text key={index} variant="preview" font="bold" color="accentText">
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </RowFrame>
  );
});

import { useNavigation } from '@react-navigation/native';
import { getHost } from '@waxwing/protocol';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Fab, Screen, SearchField } from '../../components';
import { useBackAction } from '../../navigation/useBackAction';
import { useAccountCounts, useConnectionState } from '../../store/account-queries';
import { useChatList } from '../../store/chat-queries';
import { useClient } from '../../store/useClient';
import { spacing, useLargeText } from '../../theme';
import { HomeHeader } from '../common/accounts/HomeHeader';
import { NoticeBanner } from '../common/accounts/NoticeBanner';
import { useAccountNotice } from '../common/accounts/useAccountNotice';
import { ChatList } from './ChatList';
import { RequestsRow } from './RequestsRow';
import { SearchResults } from './SearchResults';

const STATUS_COLORS = {
  connected: 'accentText',
  connecting: 'textSecondary',
  offline: 'warning',
  unreachable: 'warning',
  suspended: 'danger',
  unknown: 'danger',
} as const;

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation('chats');
  const navigation = useNavigation();
  const client = useClient();
  const chats = useChatList();
  const requestCount = useAccountCounts(client).data?.requestCount ?? 0;
  const connectionState = useConnectionState(client);
  const status = useAccountNotice() ?? connectionState;
  const [searchText, setSearchText] = useState('');
  useBackAction(searchText !== '', () => setSearchText(''));

  const query = searchText.trim();
  const hasChats = chats.items !== undefined && chats.items.length > 0;
  // With large text it would cover the empty state's own buttons.
  const showsFab = !useLargeText() || hasChats;

  return (
    <Screen
      layout="list"
      header={
        <HomeHeader
          host={getHost(client.address)}
          status={status === 'connected' ? null : t(`status.${status}`)}
          statusColor={STATUS_COLORS[status]}
        />
      }
    >
      {/* Also with an empty list, because it finds contacts whose chat was deleted. */}
      <View style={styles.search}>
        <SearchField value={searchText} onChangeText={setSearchText} />
      </View>
      {query === '' ? (
        <>
          <ChatList
            chats={chats}
            header={
              <>
                <NoticeBanner style={styles.banner} />
                {requestCount > 0 && <RequestsRow count={requestCount} />}
              </>
            }
          />
          {showsFab && (
            <Fab
              icon={SquarePen}
              label={t('newChat')}
              onPress={() => navigation.navigate('NewChat')}
            />
          )}
        </>
      ) : (
        <SearchResults query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});

import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { getHost } from '@waxwing/protocol';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { Fab, Screen, SearchField } from '../../components';
import { useAccountCounts, useConnectionState } from '../../store/account-queries';
import { useChatList } from '../../store/chat-queries';
import { useClient } from '../../store/useClient';
import { spacing } from '../../theme';
import { HomeHeader } from '../accounts/HomeHeader';
import { ChatList } from './ChatList';
import { NoticeBanner } from './NoticeBanner';
import { RequestsRow } from './RequestsRow';
import { SearchResults } from './SearchResults';
import { useAccountNotice } from './useAccountNotice';

const STATUS_COLORS = {
  connected: 'accentText',
  connecting: 'textSecondary',
  offline: 'warning',
  unreachable: 'warning',
  suspended: 'danger',
  unknown: 'danger',
} as const;

/** The text of the search field. Android's back button clears it instead of leaving the app. */
function useSearchText(): [string, (text: string) => void] {
  const [text, setText] = useState('');
  const hasText = text !== '';
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setText('');
        return hasText;
      });
      return () => subscription.remove();
    }, [hasText]),
  );
  return [text, setText];
}

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation('chats');
  const navigation = useNavigation();
  const client = useClient();
  const chats = useChatList();
  const requestCount = useAccountCounts(client).data?.requestCount ?? 0;
  const connectionState = useConnectionState(client);
  const status = useAccountNotice() ?? connectionState;
  const [searchText, setSearchText] = useSearchText();

  const query = searchText.trim();
  const hasChats = chats.items !== undefined && chats.items.length > 0;

  return (
    <Screen
      layout="fixed"
      header={
        <HomeHeader
          host={getHost(client.address)}
          status={status === 'connected' ? null : t(`status.${status}`)}
          statusColor={STATUS_COLORS[status]}
        />
      }
    >
      {(hasChats || searchText !== '') && (
        <View style={styles.search}>
          <SearchField value={searchText} onChangeText={setSearchText} />
        </View>
      )}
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
          <Fab
            icon={SquarePen}
            label={t('newChat')}
            onPress={() => navigation.navigate('NewChat')}
          />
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

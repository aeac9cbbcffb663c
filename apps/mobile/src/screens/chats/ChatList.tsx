import { FlashList } from '@shopify/flash-list';
import type { Conversation } from '@waxwing/client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ErrorView, FAB_CLEARANCE, LoadingView, useBottomInset } from '../../components';
import { describeError } from '../../i18n';
import { useCurrentDay } from '../../store/useCurrentDay';
import type { PagedList } from '../../store/usePagedList';
import { ChatRow } from './ChatRow';
import { EmptyChats } from './EmptyChats';
import { CHAT_LIST_PROPS } from './list-props';

interface ChatListProps {
  readonly chats: PagedList<Conversation>;
  /** Scrolls with the rows, so that it cannot fill the screen at large text sizes. */
  readonly header: ReactElement;
}

export function ChatList({ chats, header }: ChatListProps): ReactElement {
  const { t } = useTranslation('chats');
  const currentDay = useCurrentDay();
  const paddingBottom = FAB_CLEARANCE + useBottomInset();
  if (chats.error !== null) {
    return (
      <ErrorView
        title={t('loadFailed')}
        message={describeError(chats.error)}
        onRetry={chats.reload}
      />
    );
  }
  if (chats.items === undefined) return <LoadingView />;
  if (chats.items.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        {header}
        <EmptyChats />
      </ScrollView>
    );
  }
  return (
    <FlashList
      {...CHAT_LIST_PROPS}
      data={chats.items}
      renderItem={({ item }) => <ChatRow conversation={item} currentDay={currentDay} />}
      keyExtractor={({ contact }) => String(contact.id)}
      ListHeaderComponent={header}
      onEndReached={chats.loadMore}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingBottom: FAB_CLEARANCE },
});

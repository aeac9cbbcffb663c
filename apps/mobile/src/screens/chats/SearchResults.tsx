import { FlashList } from '@shopify/flash-list';
import type { Conversation, MessageMatch } from '@waxwing/client';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ErrorView,
  LoadingView,
  SectionLabel,
  StateView,
  useAnnouncement,
  useBottomInset,
} from '../../components';
import { describeError } from '../../i18n';
import { useChatMatches, useMessageMatches } from '../../store/chat-queries';
import { useCurrentDay } from '../../store/useCurrentDay';
import { spacing } from '../../theme';
import { ChatRow } from './ChatRow';
import { CHAT_LIST_PROPS } from './list-props';
import { MessageMatchRow } from './MessageMatchRow';

type SectionName = 'chats' | 'messages';
type SearchItem = SectionName | Conversation | MessageMatch;

function buildSection(name: SectionName, items: readonly SearchItem[]): SearchItem[] {
  return items.length === 0 ? [] : [name, ...items];
}

function getItemType(item: SearchItem): string {
  if (typeof item === 'string') return 'section';
  return 'sequence' in item ? 'message' : 'chat';
}

function getItemKey(item: SearchItem): string {
  if (typeof item === 'string') return item;
  return 'sequence' in item ? `message-${item.sequence}` : `chat-${item.contact.id}`;
}

/** The chats whose name matches `query`, followed by the messages that do. */
export function SearchResults({ query }: { readonly query: string }): ReactElement {
  const { t } = useTranslation('chats');
  const currentDay = useCurrentDay();
  const paddingBottom = useBottomInset();
  const chats = useChatMatches(query);
  const messages = useMessageMatches(query);

  const error = chats.error ?? messages.error;
  const hasNoResults = chats.items?.length === 0 && messages.items?.length === 0;
  useAnnouncement(hasNoResults ? t('search.noResults') : null);
  if (error !== null) {
    return (
      <ErrorView title={t('search.failed')} message={describeError(error)} onRetry={chats.reload} />
    );
  }
  if (chats.items === undefined || messages.items === undefined) return <LoadingView />;

  const items = [
    ...buildSection('chats', chats.items),
    ...buildSection('messages', chats.hasMore ? [] : messages.items),
  ];
  if (hasNoResults) {
    return (
      <StateView
        icon={SearchX}
        title={t('search.noResults')}
        message={t('search.noResultsMessage')}
      />
    );
  }

  function renderItem({ item }: { item: SearchItem }): ReactElement {
    if (typeof item === 'string') {
      return <SectionLabel style={styles.section}>{t(`search.${item}`)}</SectionLabel>;
    }
    return 'sequence' in item ? (
      <MessageMatchRow match={item} query={query} currentDay={currentDay} />
    ) : (
      <ChatRow conversation={item} currentDay={currentDay} />
    );
  }

  return (
    <FlashList
      {...CHAT_LIST_PROPS}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      onEndReached={chats.hasMore ? chats.loadMore : messages.loadMore}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.xs },
});

import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { isBlocked } from '@waxwing/client';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ErrorView, LoadingView, StateView } from '../../components';
import { describeError, isolateText } from '../../i18n';
import type { ConversationWithPins } from '../../store/conversation-queries';
import { useIsInForeground } from '../../store/useIsInForeground';
import { usePendingMessages } from '../../store/usePendingMessages';
import { spacing } from '../../theme';
import { NoticeBanner } from '../common/accounts/NoticeBanner';
import { Composer, type ComposerHandle } from './Composer';
import { MessageList } from './MessageList';
import { MessageProvider } from './MessageProvider';
import { PinnedBar } from './PinnedBar';
import { RestrictedFooter } from './RestrictedFooter';
import type { Draft } from './useDraft';
import { useTimeline, type OpeningParameters } from './useTimeline';

interface ConversationBodyProps {
  /** After a failed read it keeps its last data, so that the composer keeps its text. */
  readonly query: UseQueryResult<ConversationWithPins>;
  readonly conversation: ConversationWithPins;
  readonly parameters: OpeningParameters;
}

/** Everything under the header: pins, messages, and the composer or what replaces it. */
export function ConversationBody({
  query,
  conversation,
  parameters,
}: ConversationBodyProps): ReactElement {
  const { t } = useTranslation('conversation');
  const { contact, pins } = conversation;
  const isFocused = useIsFocused();
  const isActive = useIsInForeground() && isFocused;
  const timeline = useTimeline(conversation, parameters);
  const { window } = timeline;
  const { pendingEntries, sendMessage } = usePendingMessages(
    contact.id,
    window?.entries.at(-1)?.sequence ?? 0,
  );
  const composer = useRef<ComposerHandle>(null);
  const canSend = contact.status === 'accepted' && !isBlocked(contact) && !contact.hasKeyMismatch;

  function sendDraft({ text, original }: Draft): Promise<void> {
    timeline.jumpToLatest();
    return sendMessage(text, original);
  }

  function renderMessages(): ReactElement {
    const error = query.error ?? timeline.error;
    if (error) {
      const reload = (): void => {
        void query.refetch();
        timeline.reload();
      };
      return <ErrorView title={t('loadFailed')} message={describeError(error)} onRetry={reload} />;
    }
    if (window === undefined) return <LoadingView />;
    if (window.entries.length + pendingEntries.length === 0) {
      // The footer explains the mismatch, and no promise of privacy belongs beside it.
      if (contact.hasKeyMismatch) return <View style={styles.blank} />;
      const message = t('empty.message', { name: isolateText(contact.name) });
      return <StateView icon={LockKeyhole} title={t('empty.title')} message={message} />;
    }
    return (
      <MessageList
        key={window.generation}
        conversation={conversation}
        timeline={timeline}
        window={window}
        pendingEntries={pendingEntries}
        isActive={isActive}
      />
    );
  }

  return (
    <MessageProvider
      contact={contact}
      canSend={canSend}
      onReply={(message) => composer.current?.startReply(message)}
      onDeleted={({ sequence }) => composer.current?.cancelReplyTo(sequence)}
      onJump={timeline.jumpToMessage}
    >
      <ScrollView
        style={styles.bars}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
      >
        <PinnedBar pins={pins} />
        <NoticeBanner style={styles.banner} />
      </ScrollView>
      {renderMessages()}
      {canSend ? (
        <Composer
          ref={composer}
          conversation={conversation}
          isActive={isActive}
          onSend={sendDraft}
        />
      ) : (
        <RestrictedFooter contact={contact} />
      )}
    </MessageProvider>
  );
}

const styles = StyleSheet.create({
  blank: { flex: 1 },
  // With large text or an open keyboard, the bars give way to the messages and the composer.
  bars: { flexGrow: 0, maxHeight: '33%' },
  banner: { marginHorizontal: 14, marginVertical: spacing.sm },
});

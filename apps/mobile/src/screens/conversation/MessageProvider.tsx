import { useMutation } from '@tanstack/react-query';
import type { Contact, Message } from '@waxwing/client';
import { getHost, parseLink } from '@waxwing/protocol';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import { ConfirmDialog, showErrorToast, showToast } from '../../components';
import { isolateText } from '../../i18n';
import { useClient } from '../../store/useClient';
import { isPendingEntry } from '../../store/usePendingMessages';
import { useServices } from '../../store/useServices';
import type { MessageAction } from './message-actions';
import { MessageSheet } from './MessageSheet';
import { MessageContext, type MessageContextValue } from './useMessageContext';

interface MessageProviderProps {
  readonly contact: Contact;
  readonly canSend: boolean;
  readonly onReply: (message: Message) => void;
  readonly onDeleted: (message: Message) => void;
  readonly onJump: (sequence: number) => void;
  readonly children: ReactNode;
}

/** Carries out the actions on messages, and holds their sheet and dialog outside the list. */
export function MessageProvider({
  contact,
  canSend,
  onReply,
  onDeleted,
  onJump,
  children,
}: MessageProviderProps): ReactElement {
  const { t } = useTranslation('conversation');
  const { address: ownAddress, messages } = useClient();
  const { platform, routes } = useServices();
  const { clipboard, links } = platform;
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null);
  const [messageToDelete, setMessageToDelete] = useState<Message | null>(null);
  const { mutate: applyChange } = useMutation({
    mutationFn: (change: () => Promise<void>) => change(),
    onError: showErrorToast,
  });

  const runAction = useLatestCallback((action: MessageAction, message: Message): void => {
    switch (action) {
      case 'retry':
        return applyChange(() => messages.retryMessage(contact.id, message.sequence));
      case 'reply':
        return onReply(message);
      case 'pin':
      case 'unpin':
        return applyChange(() =>
          messages.setPinned(contact.id, message.sequence, action === 'pin'),
        );
      case 'copy':
        clipboard.copyText(message.body);
        return showToast(t('copied'));
      case 'delete':
        return setMessageToDelete(message);
    }
  });
  const jumpToMessage = useLatestCallback(onJump);

  const { name, address, status } = contact;
  const context = useMemo<MessageContextValue>(
    () => ({
      authors: { in: isolateText(name), out: t('you') },
      actionLabels: {
        retry: t('actions.retry'),
        reply: t('actions.reply'),
        pin: t('actions.pin'),
        unpin: t('actions.unpin'),
        copy: t('actions.copy'),
        delete: t('actions.delete'),
      },
      contactHost: getHost(address),
      ownHost: getHost(ownAddress),
      canSend,
      // Opening an unknown sender's link would tell them the user's IP address.
      canOpenLinks: status === 'accepted',
      openActions: (message) => {
        if (!isPendingEntry(message)) setSelectedMessage(message);
      },
      runAction,
      jumpToMessage,
      openLink: (url) => {
        const appLink = parseLink(url);
        if (appLink) routes.openAppLink(appLink);
        else links.openWebLink(url).catch(() => showToast(t('linkFailed'), 'error'));
      },
    }),
    [name, address, status, ownAddress, canSend, runAction, jumpToMessage, links, routes, t],
  );

  return (
    <MessageContext value={context}>
      {children}
      <MessageSheet message={selectedMessage} onClose={() => setSelectedMessage(null)} />
      <ConfirmDialog
        isVisible={messageToDelete !== null}
        title={t('deletion.title')}
        message={
          messageToDelete?.state === 'queued'
            ? t('deletion.queuedMessage')
            : t('deletion.message', { name: context.authors.in })
        }
        confirmLabel={t('deletion.confirm')}
        isDestructive
        onClose={() => setMessageToDelete(null)}
        onConfirm={() => {
          if (messageToDelete === null) return;
          applyChange(async () => {
            await messages.deleteMessage(contact.id, messageToDelete.sequence);
            onDeleted(messageToDelete);
          });
        }}
      />
    </MessageContext>
  );
}

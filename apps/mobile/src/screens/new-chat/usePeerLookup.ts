import { useMutation } from '@tanstack/react-query';
import { hasErrorCode, type Peer } from '@waxwing/client';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { i18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useClient } from '../../store/useClient';

interface PeerLookup {
  readonly text: string;
  /** The result for `text`. Undefined before the user confirms, and after a failure. */
  readonly peer: Peer | undefined;
  readonly error: Error | null;
  readonly isPending: boolean;
  /** Whether `text` has led to a chat, or to the warning that takes its place. */
  readonly isFinished: boolean;
  readonly changeText: (text: string) => void;
  readonly findPeer: () => void;
  readonly openChat: () => void;
}

/** The two steps of starting a chat. No host is contacted until `findPeer` is called. */
export function usePeerLookup(
  navigation: ScreenProps<'NewChat'>['navigation'],
  initialText: string,
): PeerLookup {
  const client = useClient();
  const [text, setText] = useState(initialText);
  const lookup = useMutation({ mutationFn: (input: string) => client.peers.lookUpPeer(input) });
  const opening = useMutation({ mutationFn: (address: string) => client.peers.openChat(address) });
  const isPending = lookup.isPending || opening.isPending;

  const showKeyMismatch = (error: Error): void => {
    if (!hasErrorCode(error, 'key_mismatch') || error.details.address === undefined) return;
    navigation.navigate('KeyMismatch', { address: error.details.address });
  };

  const changeText = (newText: string): void => {
    setText(newText);
    lookup.reset();
    opening.reset();
  };

  const findPeer = (): void => {
    if (isPending) return;
    opening.reset();
    lookup.mutate(text, {
      onSuccess: () => {
        Keyboard.dismiss();
        AccessibilityInfo.announceForAccessibility(i18n.t('newChat:keyMatches'));
      },
      onError: showKeyMismatch,
    });
  };

  const openChat = (): void => {
    if (isPending || lookup.data === undefined) return;
    opening.mutate(lookup.data.address, { onError: showKeyMismatch });
  };

  // Replaces this screen, or returns to the chat if a link was opened over it. It is an effect,
  // because `DiscardGuard` must first render without unsaved text.
  const contactId = opening.data;
  useEffect(() => {
    if (contactId !== undefined) navigation.popTo('Conversation', { contactId });
  }, [contactId, navigation]);

  // "Key matches this address" must not stay on screen after the key bundle has failed the check.
  const isRefused = hasErrorCode(opening.error, 'key_mismatch', 'invalid_keys', 'blocked');
  const error = lookup.error ?? opening.error;
  return {
    text,
    peer: isRefused ? undefined : lookup.data,
    error,
    isPending,
    isFinished: opening.isSuccess || hasErrorCode(error, 'key_mismatch'),
    changeText,
    findPeer,
    openChat,
  };
}

import { hasErrorCode, type Conversation } from '@waxwing/client';
import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { showErrorToast } from '../../components';
import { useClient } from '../../store/useClient';

/** A pause in typing after which the draft is saved, in case the app is killed. */
const SAVE_DELAY_MS = 1000;

interface Draft {
  readonly text: string;
  readonly setText: (text: string) => void;
  /** Empties the field and hands its text to `send`. The text comes back if that rejects. */
  readonly submitText: (send: (text: string) => Promise<void>) => Promise<void>;
}

/** The composer's text. It is saved after a pause, when `isActive` changes, and on unmounting. */
export function useDraft({ contact, draft }: Conversation, isActive: boolean): Draft {
  const client = useClient();
  const [text, setRenderedText] = useState(draft);
  const latest = useRef({ text: draft, isSaved: true });

  function setText(nextText: string): void {
    latest.current = { text: nextText, isSaved: false };
    setRenderedText(nextText);
  }

  const saveDraft = useLatestCallback(() => {
    const saving = latest.current;
    if (saving.isSaved) return;
    saving.isSaved = true;
    client.chats.saveDraft(contact.id, saving.text).catch((error: unknown) => {
      saving.isSaved = false;
      if (!hasErrorCode(error, 'closed')) showErrorToast(error);
    });
  });

  useEffect(() => {
    const timer = setTimeout(saveDraft, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, saveDraft]);
  useEffect(() => saveDraft, [isActive, saveDraft]);

  async function submitText(send: (text: string) => Promise<void>): Promise<void> {
    const submittedText = latest.current.text;
    // A second tap can arrive before the field has rendered as empty.
    if (submittedText.trim() === '') return;
    setText('');
    try {
      await send(submittedText);
    } catch (error) {
      setText([submittedText, latest.current.text].filter(Boolean).join('\n'));
      showErrorToast(error);
      saveDraft();
    }
  }

  return { text, setText, submitText };
}

import { hasErrorCode, type Conversation, type DraftOriginal } from '@waxwing/client';
import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { showErrorToast } from '../../components';
import { useClient } from '../../store/useClient';

/** A pause in typing after which the draft is saved, in case the app is killed. */
const SAVE_DELAY_MS = 1000;

export interface Draft {
  readonly text: string;
  /** The message being replied to. */
  readonly original: DraftOriginal | null;
}

interface DraftControls {
  readonly draft: Draft;
  readonly updateDraft: (change: Partial<Draft>) => void;
  /** Empties the draft and passes it to `send`. The draft is restored if `send` rejects. */
  readonly submitDraft: (send: (draft: Draft) => Promise<void>) => Promise<void>;
}

/** The composer's content. It is saved after a pause, when `isActive` changes, and on unmounting. */
export function useDraft(conversation: Conversation, isActive: boolean): DraftControls {
  const client = useClient();
  const [draft, setDraft] = useState<Draft>({
    text: conversation.draft,
    original: conversation.draftOriginal,
  });
  const latest = useRef({ draft, isSaved: true });

  function updateDraft(change: Partial<Draft>): void {
    latest.current = { draft: { ...latest.current.draft, ...change }, isSaved: false };
    setDraft(latest.current.draft);
  }

  const saveDraft = useLatestCallback(() => {
    const saving = latest.current;
    if (saving.isSaved) return;
    saving.isSaved = true;
    const { text, original } = saving.draft;
    client.chats
      .saveDraft(conversation.contact.id, text, original?.sequence)
      .catch((error: unknown) => {
        saving.isSaved = false;
        if (!hasErrorCode(error, 'closed')) showErrorToast(error);
      });
  });

  useEffect(() => {
    const timer = setTimeout(saveDraft, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft, saveDraft]);
  useEffect(() => saveDraft, [isActive, saveDraft]);

  async function submitDraft(send: (draft: Draft) => Promise<void>): Promise<void> {
    const submittedDraft = latest.current.draft;
    // A second tap can arrive before the field has rendered as empty.
    if (submittedDraft.text.trim() === '') return;
    updateDraft({ text: '', original: null });
    try {
      await send(submittedDraft);
    } catch (error) {
      const { text, original } = latest.current.draft;
      updateDraft({
        text: [submittedDraft.text, text].filter(Boolean).join('\n'),
        original: original ?? submittedDraft.original,
      });
      showErrorToast(error);
      saveDraft();
    }
  }

  return { draft, updateDraft, submitDraft };
}

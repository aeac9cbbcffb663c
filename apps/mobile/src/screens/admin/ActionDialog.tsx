import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../components';
import { useAdminAction } from './useAdminAction';

export interface Question {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly isDestructive: boolean;
}

const NO_QUESTION: Question = { title: '', message: '', confirmLabel: '', isDestructive: false };

interface ActionDialogProps<Input> {
  /** The dialog is visible while this is not null. */
  readonly input: Input | null;
  readonly buildQuestion: (input: Input) => Question;
  readonly runChange: (input: Input) => Promise<void>;
  readonly successMessage: string;
  readonly onClose: () => void;
}

/** Asks before a change on the server, and stays open with a spinner until the server answers. */
export function ActionDialog<Input>({
  input,
  buildQuestion,
  runChange,
  successMessage,
  onClose,
}: ActionDialogProps<Input>): ReactElement {
  const { mutateAsync } = useAdminAction(runChange, () => successMessage);

  async function runAction(): Promise<void> {
    // `useAdminAction` shows a failure.
    if (input !== null) await Promise.allSettled([mutateAsync(input)]);
  }

  return (
    <ConfirmDialog
      {...(input === null ? NO_QUESTION : buildQuestion(input))}
      isVisible={input !== null}
      beforeConfirm={runAction}
      onClose={onClose}
    />
  );
}

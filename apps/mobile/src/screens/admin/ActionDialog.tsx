import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../components';
import { useAdminAction } from './useAdminAction';

export interface Confirmation {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly isDestructive: boolean;
}

const NO_CONFIRMATION: Confirmation = {
  title: '',
  message: '',
  confirmLabel: '',
  isDestructive: false,
};

interface ActionDialogProps<Input> {
  /** The dialog is visible while this is not null. */
  readonly input: Input | null;
  readonly buildConfirmation: (input: Input) => Confirmation;
  readonly runChange: (input: Input) => Promise<void>;
  readonly successMessage: string;
  readonly onClose: () => void;
}

/** Asks before a change on the server, and stays open with a spinner until the server answers. */
export function ActionDialog<Input>({
  input,
  buildConfirmation,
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
      {...(input === null ? NO_CONFIRMATION : buildConfirmation(input))}
      isVisible={input !== null}
      beforeConfirm={runAction}
      onClose={onClose}
    />
  );
}

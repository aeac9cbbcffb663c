import type { Contact } from '@waxwing/client';
import type { ReactElement } from 'react';

import { RequestButtons } from '../common/contacts/RequestButtons';
import { useRequestActions, type RequestOutcome } from '../common/contacts/useRequestActions';

interface RequestActionsProps {
  readonly contact: Contact;
  readonly onDone: (outcome: RequestOutcome) => void;
}

/** The actions of an opened request, with their dialogs. */
export function RequestActions({ contact, onDone }: RequestActionsProps): ReactElement {
  const { startAction, dialogs } = useRequestActions(onDone);
  return (
    <>
      <RequestButtons contact={contact} onAction={startAction} />
      {dialogs}
    </>
  );
}

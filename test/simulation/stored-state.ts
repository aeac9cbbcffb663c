import type {
  BlockState,
  ContactStatus,
  Direction,
  MessageState,
  MessageType,
} from '@waxwing/client';

export interface StoredContact {
  id: number;
  address: string;
  status: ContactStatus;
  blockState: BlockState;
}

export interface StoredMessage {
  sequence: number;
  contactId: number;
  id: string;
  direction: Direction;
  type: MessageType;
  body: string;
  state: MessageState | null;
}

/** What a phone's database has committed. Messages are in the order in which they are shown. */
export interface StoredState {
  contacts: StoredContact[];
  messages: StoredMessage[];
}

export const EMPTY_STATE: StoredState = { contacts: [], messages: [] };

/** Selects a `StoredState` as JSON text. */
export const SELECT_STORED_STATE = `
  SELECT json_object(
    'contacts', json((
      SELECT json_group_array(json_object(
        'id', contacts.id, 'address', address, 'status', status, 'blockState',
        CASE is_unblock_pending WHEN 0 THEN 'blocked' WHEN 1 THEN 'unblock_pending' ELSE 'none' END
      )) FROM contacts LEFT JOIN blocks USING (account_id)
    )),
    'messages', json((
      SELECT json_group_array(json_object(
        'sequence', sequence, 'contactId', contact_id, 'id', id, 'direction', direction,
        'type', type, 'body', body, 'state', state
      )) FROM (SELECT * FROM messages ORDER BY sequence)
    ))
  ) AS json`;

export function findContact({ contacts }: StoredState, address: string) {
  return contacts.find((contact) => contact.address === address);
}

export function isOpenContact(contact: StoredContact | undefined) {
  return contact?.status === 'accepted' && contact.blockState === 'none';
}

export function listMessages(state: StoredState, address: string, direction: Direction) {
  const contactId = findContact(state, address)?.id;
  return state.messages.filter(
    (message) => message.contactId === contactId && message.direction === direction,
  );
}

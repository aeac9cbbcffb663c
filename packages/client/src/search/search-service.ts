import { replaceInvalidCharacters } from '@waxwing/protocol';
import { listConversations, type Conversation } from '../chats/conversation-queries';
import {
  CONTACT_COLUMNS,
  convertContactRow,
  type Contact,
  type ContactRow,
} from '../contacts/contact';
import type { ClientContext } from '../context';
import type { Direction } from '../messages/message';
import { buildPage, FIRST_CURSOR, PAGE_SIZE, type Page } from '../page';
import { buildMatchQuery, foldText } from './tokens';

export interface MessageMatch {
  readonly contact: Contact;
  readonly sequence: number;
  readonly direction: Direction;
  readonly body: string;
  readonly time: number;
}

type MatchRow = ContactRow & Omit<MessageMatch, 'contact' | 'sequence'> & { cursor: number };

function convertMatchRow(row: MatchRow): MessageMatch {
  const { cursor: sequence, direction, body, time } = row;
  return { contact: convertContactRow(row), sequence, direction, body, time };
}

/** Searches the chats with accepted contacts, without regard to case or accents. */
export class SearchService {
  constructor(private readonly context: ClientContext) {}

  /** Finds chats by any part of a name, or by the start of an address. */
  searchChats(text: string, cursor: number = FIRST_CURSOR): Promise<Page<Conversation>> {
    const query = foldText(replaceInvalidCharacters(text)).trim();
    return this.context.database.runQueries((queries) =>
      listConversations(
        queries,
        cursor,
        `contacts.status = 'accepted'
         AND (instr(folded_nickname, ?2) OR instr(folded_received_name, ?2) OR instr(address, ?2) = 1)`,
        query,
      ),
    );
  }

  /** Finds the messages that contain the start of every word in `text`, newest first. */
  async searchMessages(text: string, cursor: number = FIRST_CURSOR): Promise<Page<MessageMatch>> {
    const query = buildMatchQuery(replaceInvalidCharacters(text));
    if (query === null) return { items: [], nextCursor: null };
    const rows = await this.context.database.runQueries((queries) =>
      queries.getRows<MatchRow>(
        `SELECT ${CONTACT_COLUMNS}, sequence AS cursor, direction, body, time
         FROM message_search
           CROSS JOIN messages ON sequence = message_search.rowid
           CROSS JOIN contacts ON contacts.id = contact_id
         WHERE message_search MATCH ? AND message_search.rowid < CAST(? AS INTEGER)
           AND contacts.status = 'accepted'
         ORDER BY message_search.rowid DESC LIMIT ${PAGE_SIZE}`,
        query,
        cursor,
      ),
    );
    return buildPage(rows, convertMatchRow);
  }
}

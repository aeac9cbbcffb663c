import { MAX_NAME_LENGTH, replaceInvalidCharacters } from '@waxwing/protocol';
import {
  listConversations,
  type Conversation,
  type ConversationFilter,
} from '../chats/conversation-queries';
import {
  CONTACT_COLUMNS,
  convertContactRow,
  IS_LISTED,
  IS_NOT_BLOCKED,
  type Contact,
  type ContactRow,
} from '../contacts/contact';
import type { ClientContext } from '../context';
import type { Direction } from '../messages/message';
import { buildPage, FIRST_CURSOR, type Page } from '../page';
import type { Queries } from '../storage/database';
import { findIndexedContactIds } from './chat-index';
import { completeMessageIndex } from './message-index';
import { buildMatchQuery, listQueryWords } from './tokens';

/** About two screens. Each keystroke reads a first page, and most are replaced unseen. */
const SEARCH_PAGE_SIZE = 20;
/** Past this many matching chats, a scan in list order fills a page sooner than sorting them. */
const MAX_SORTED_CHAT_COUNT = 60;

/** A contact whose chat was deleted stays reachable by name, unless it is blocked. */
const IS_SEARCHABLE = `(${IS_LISTED} OR ${IS_NOT_BLOCKED})`;

const EMPTY_PAGE: Page<never> = { items: [], nextCursor: null };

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

/** `candidateIds` holds every contact that can match, unless they are too many to sort. */
function buildChatFilter(
  words: readonly string[],
  candidateIds: readonly number[],
): ConversationFilter {
  const wordConditions = words.map((_, index) => {
    const word = `?${index + 2}`;
    return `(instr(folded_nickname, ${word}) OR instr(folded_received_name, ${word})
      OR instr(address, ${word}) = 1)`;
  });
  const scope =
    candidateIds.length > MAX_SORTED_CHAT_COUNT
      ? `contacts.status = 'accepted'`
      : `contacts.id IN (${candidateIds.join(',')})`;
  return { condition: [scope, IS_SEARCHABLE, ...wordConditions].join(' AND '), parameters: words };
}

async function selectMatches(
  queries: Queries,
  matchQuery: string,
  cursor: number,
): Promise<Page<MessageMatch>> {
  const rows = await queries.getRows<MatchRow>(
    `SELECT ${CONTACT_COLUMNS}, sequence AS cursor, direction, body, time
     FROM message_search
       CROSS JOIN messages ON sequence = message_search.rowid
       CROSS JOIN contacts ON contacts.id = contact_id
     WHERE message_search MATCH ? AND message_search.rowid < CAST(? AS INTEGER)
       AND contacts.status = 'accepted'
     ORDER BY message_search.rowid DESC LIMIT ${SEARCH_PAGE_SIZE}`,
    matchQuery,
    cursor,
  );
  return buildPage(rows, convertMatchRow, SEARCH_PAGE_SIZE);
}

/** Searches the chats with accepted contacts, without regard to case or accents. */
export class SearchService {
  constructor(private readonly context: ClientContext) {}

  /** Finds the chats where every word in `text` is part of a name, or the start of the address. */
  async searchChats(text: string, cursor: number = FIRST_CURSOR): Promise<Page<Conversation>> {
    const words = listQueryWords(replaceInvalidCharacters(text))
      .sort((first, second) => second.length - first.length)
      .slice(0, MAX_NAME_LENGTH);
    const [longestWord] = words;
    if (longestWord === undefined) return EMPTY_PAGE;
    return this.context.database.runQueries(async (queries) => {
      const ids = await findIndexedContactIds(queries, longestWord, MAX_SORTED_CHAT_COUNT + 1);
      if (ids.length === 0) return EMPTY_PAGE;
      return listConversations(queries, cursor, buildChatFilter(words, ids), SEARCH_PAGE_SIZE);
    });
  }

  /**
   * Finds the messages that contain the start of every word in `text`, newest first. It waits for
   * a rebuild of the index.
   */
  async searchMessages(text: string, cursor: number = FIRST_CURSOR): Promise<Page<MessageMatch>> {
    const { database } = this.context;
    const matchQuery = buildMatchQuery(replaceInvalidCharacters(text));
    if (matchQuery === null) return EMPTY_PAGE;
    await completeMessageIndex(database);
    return database.runQueries((queries) => selectMatches(queries, matchQuery, cursor));
  }
}

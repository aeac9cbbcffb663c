/**
 * The schema of an account's database. `PRAGMA user_version` counts the migrations applied, so a
 * released migration never changes: append a new one. Times are milliseconds since the Unix epoch.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE account (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      display_name TEXT NOT NULL,
      status TEXT NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'suspended', 'unknown')),
      role TEXT NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator', 'admin')),
      open_report_count INTEGER NOT NULL DEFAULT 0,
      highest_one_time_prekey_id INTEGER NOT NULL DEFAULT 0,
      prekeys_replaced_at INTEGER NOT NULL DEFAULT 0,
      last_unindexed_sequence INTEGER NOT NULL DEFAULT 0
    ) STRICT`,

    `CREATE TABLE signed_prekeys (
      id INTEGER PRIMARY KEY,
      private_key BLOB NOT NULL,
      public_key BLOB NOT NULL,
      created_at INTEGER NOT NULL,
      retired_at INTEGER
    ) STRICT`,

    `CREATE TABLE one_time_prekeys (
      id INTEGER PRIMARY KEY,
      private_key BLOB NOT NULL,
      public_key BLOB NOT NULL,
      is_uploaded INTEGER NOT NULL DEFAULT 0,
      retired_at INTEGER
    ) STRICT`,

    // A contact has exactly one conversation, so one row holds both. The `folded_` columns are
    // for search and for finding look-alike names. `draft_reply_to_sequence` can outlive its
    // message, because no sequence is reused.
    `CREATE TABLE contacts (
      id INTEGER PRIMARY KEY,
      address TEXT NOT NULL UNIQUE,
      account_id TEXT NOT NULL,
      identity_key BLOB,
      status TEXT NOT NULL CHECK (status IN ('request', 'accepted', 'declined')),
      received_name TEXT,
      folded_received_name TEXT,
      nickname TEXT,
      folded_nickname TEXT,
      is_verified INTEGER NOT NULL DEFAULT 0,
      has_key_mismatch INTEGER NOT NULL DEFAULT 0,
      has_used_unknown_prekey INTEGER NOT NULL DEFAULT 0,
      recovery_session_created_at INTEGER NOT NULL DEFAULT 0,
      activity_order INTEGER,
      activity_at INTEGER NOT NULL DEFAULT 0,
      unread_count INTEGER NOT NULL DEFAULT 0,
      last_sequence INTEGER,
      draft TEXT NOT NULL DEFAULT '',
      draft_reply_to_sequence INTEGER
    ) STRICT`,
    'CREATE INDEX contacts_by_account_id ON contacts (account_id)',
    'CREATE INDEX contacts_by_activity ON contacts (activity_order)',
    'CREATE INDEX contacts_by_status ON contacts (status, activity_order)',
    `CREATE INDEX unread_contacts ON contacts (status, unread_count, account_id)
      WHERE unread_count > 0`,
    'CREATE INDEX contacts_by_received_name ON contacts (folded_received_name, status)',
    'CREATE INDEX contacts_by_nickname ON contacts (folded_nickname, status)',

    `CREATE TABLE chat_search (
      term TEXT NOT NULL,
      contact_id INTEGER NOT NULL REFERENCES contacts,
      PRIMARY KEY (term, contact_id)
    ) STRICT, WITHOUT ROWID`,
    'CREATE INDEX chat_search_by_contact ON chat_search (contact_id)',

    `CREATE TABLE blocks (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      account_id TEXT NOT NULL UNIQUE,
      contact_id INTEGER NOT NULL REFERENCES contacts,
      is_unblock_pending INTEGER NOT NULL DEFAULT 0
    ) STRICT`,

    `CREATE TABLE sessions (
      contact_id INTEGER NOT NULL REFERENCES contacts,
      id TEXT NOT NULL,
      state TEXT NOT NULL,
      use_order INTEGER NOT NULL,
      PRIMARY KEY (contact_id, id)
    ) STRICT`,

    // `sequence` is the local arrival order. `recovery_count` counts the resend requests sent for
    // a placeholder, or those answered for an outgoing message.
    `CREATE TABLE messages (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      contact_id INTEGER NOT NULL REFERENCES contacts,
      id TEXT NOT NULL,
      direction TEXT NOT NULL CHECK (direction IN ('in', 'out')),
      type TEXT NOT NULL CHECK (type IN ('text', 'unsupported', 'placeholder', 'unrecoverable')),
      body TEXT NOT NULL,
      reply_to_id TEXT,
      time INTEGER NOT NULL,
      state TEXT CHECK (state IN ('queued', 'sent', 'delivered', 'failed')),
      failure_reason TEXT,
      is_unread INTEGER NOT NULL DEFAULT 0,
      is_pinned INTEGER NOT NULL DEFAULT 0,
      recovery_count INTEGER NOT NULL DEFAULT 0,
      next_recovery_at INTEGER NOT NULL DEFAULT 0,
      was_resent_for_gap INTEGER NOT NULL DEFAULT 0,
      UNIQUE (contact_id, id, direction)
    ) STRICT`,
    'CREATE INDEX messages_by_contact ON messages (contact_id)',
    'CREATE INDEX unread_messages ON messages (contact_id) WHERE is_unread',
    'CREATE INDEX pinned_messages ON messages (contact_id) WHERE is_pinned',
    `CREATE INDEX queued_messages ON messages (contact_id) WHERE state = 'queued'`,
    `CREATE INDEX sent_messages ON messages (contact_id) WHERE state = 'sent'`,
    `CREATE INDEX placeholders ON messages (contact_id) WHERE type = 'placeholder'`,
    `CREATE INDEX unreadable_messages ON messages (contact_id)
      WHERE type IN ('placeholder', 'unrecoverable')`,

    // These keep `contacts.unread_count`, so that no list has to count messages, and advance
    // `contacts.last_sequence`, which `deleteMessages` sets back.
    `CREATE TRIGGER record_inserted_message AFTER INSERT ON messages BEGIN
      UPDATE contacts SET unread_count = unread_count + new.is_unread, last_sequence = new.sequence
      WHERE id = new.contact_id;
    END`,
    `CREATE TRIGGER count_updated_unread AFTER UPDATE OF is_unread ON messages BEGIN
      UPDATE contacts SET unread_count = unread_count + new.is_unread - old.is_unread
      WHERE id = new.contact_id;
    END`,
    `CREATE TRIGGER count_deleted_unread AFTER DELETE ON messages WHEN old.is_unread BEGIN
      UPDATE contacts SET unread_count = unread_count - 1 WHERE id = old.contact_id;
    END`,

    `CREATE TABLE message_tokens (
      sequence INTEGER PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
      tokens TEXT NOT NULL
    ) STRICT`,

    // The rowid is the message's sequence. `secure-delete` removes a deleted message's tokens from
    // the index at once, instead of at a later merge. Without `prefix`, a short query would merge
    // the entries of every word that starts with it.
    `CREATE VIRTUAL TABLE message_search USING fts5 (
      tokens,
      content = message_tokens,
      content_rowid = sequence,
      prefix = '1 2 3',
      columnsize = 0,
      tokenize = "unicode61 remove_diacritics 0 categories 'L* M* N* P* S* Co'"
    )`,
    `INSERT INTO message_search (message_search, rank) VALUES ('secure-delete', 1)`,
    // SQLCipher reserves 80 bytes of each page, so a leaf of the default 4,050 would take two pages.
    `INSERT INTO message_search (message_search, rank) VALUES ('pgsz', 3900)`,

    // `receipt_state` is null for an envelope that gets no receipt.
    `CREATE TABLE processed_envelopes (
      sequence INTEGER PRIMARY KEY,
      contact_id INTEGER NOT NULL REFERENCES contacts,
      id TEXT NOT NULL,
      receipt_state TEXT CHECK (receipt_state IN ('pending', 'sent')),
      UNIQUE (contact_id, id)
    ) STRICT`,
    `CREATE INDEX receipts ON processed_envelopes (contact_id, receipt_state)
      WHERE receipt_state IS NOT NULL`,

    // `ciphertext` is null until the first attempt. `requested_ids` is a resend request's JSON list.
    `CREATE TABLE outbox (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      contact_id INTEGER NOT NULL REFERENCES contacts,
      envelope_id TEXT NOT NULL,
      kind TEXT NOT NULL CHECK (kind IN ('message', 'receipt', 'control')),
      message_sequence INTEGER UNIQUE REFERENCES messages ON DELETE CASCADE,
      requested_ids TEXT,
      ciphertext TEXT,
      created_at INTEGER NOT NULL,
      attempt_count INTEGER NOT NULL DEFAULT 0,
      next_attempt_at INTEGER NOT NULL DEFAULT 0
    ) STRICT`,
    'CREATE INDEX outbox_by_contact ON outbox (contact_id)',
  ],
];

import { Mutex } from 'async-mutex';
import { ClientError } from '../errors';
import type { SqlConnection, SqlValue } from '../platform/interfaces';
import { MIGRATIONS } from './migrations';

/** A lost commit would roll the ratchet back, and deleted text must not stay in free pages. */
const PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = FULL',
  'PRAGMA secure_delete = ON',
  'PRAGMA foreign_keys = ON',
];

/** Below the default of 0, so that many contacts' sends delay a screen by one transaction at most. */
const BACKGROUND_PRIORITY = -1;

export interface Change {
  /** The contacts whose details or messages changed. */
  readonly contactIds: ReadonlySet<number>;
  readonly hasAccountChange: boolean;
}

/** Runs statements. `Row` is the caller's statement of what its SQL returns. */
export class Queries {
  constructor(private readonly connection: Pick<SqlConnection, 'execute'>) {}

  async getRows<Row>(sql: string, ...parameters: SqlValue[]): Promise<Row[]> {
    return (await this.connection.execute(sql, parameters)) as Row[];
  }

  async findRow<Row>(sql: string, ...parameters: SqlValue[]): Promise<Row | null> {
    return (await this.getRows<Row>(sql, ...parameters))[0] ?? null;
  }

  /** Throws if the statement returns no row. */
  async getRow<Row>(sql: string, ...parameters: SqlValue[]): Promise<Row> {
    const row = await this.findRow<Row>(sql, ...parameters);
    if (row === null) throw new Error(`expected a row from: ${sql}`);
    return row;
  }

  async runStatement(sql: string, ...parameters: SqlValue[]): Promise<void> {
    await this.connection.execute(sql, parameters);
  }
}

/** An open transaction, which collects the `Change` to announce after its commit. */
export class Transaction extends Queries implements Change {
  readonly contactIds = new Set<number>();
  hasAccountChange = false;
  /** Set it to also erase the earlier page images in the write-ahead log after the commit. */
  hasDeletedText = false;

  markContactChanged(contactId: number): void {
    this.contactIds.add(contactId);
  }
}

/**
 * One account's database. Reads and transactions run one at a time, which serializes all work on
 * the account's sessions. Never wait for the network inside either.
 */
export class Database {
  private readonly mutex = new Mutex();
  private isClosed = false;

  constructor(
    private readonly connection: SqlConnection,
    private readonly onChange: (change: Change) => void,
  ) {}

  runQueries<Result>(operation: (queries: Queries) => Promise<Result>): Promise<Result> {
    return this.runExclusively(() => operation(new Queries(this.connection)));
  }

  /** Like `runTransaction`, but lets every other waiting operation go first. */
  runBackgroundTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.runTransaction(operation, BACKGROUND_PRIORITY);
  }

  async runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
    priority = 0,
  ): Promise<Result> {
    const transaction = new Transaction(this.connection);
    const result = await this.runExclusively(
      () => this.commitOperation(transaction, operation),
      priority,
    );
    if (transaction.contactIds.size > 0 || transaction.hasAccountChange) this.onChange(transaction);
    if (transaction.hasDeletedText) {
      await this.runQueries((queries) => queries.runStatement('PRAGMA wal_checkpoint(TRUNCATE)'));
    }
    return result;
  }

  /** Configures the connection and applies the missing migrations. A newer file is not written. */
  async migrateSchema(): Promise<void> {
    const { user_version: version } = await this.runQueries((queries) =>
      queries.getRow<{ user_version: number }>('PRAGMA user_version'),
    );
    if (version > MIGRATIONS.length) {
      throw new Error(`schema version ${version} is newer than ${MIGRATIONS.length}`);
    }
    for (const pragma of PRAGMAS) await this.connection.execute(pragma);
    if (version === MIGRATIONS.length) return;
    await this.runTransaction(async (transaction) => {
      for (const sql of MIGRATIONS.slice(version).flat()) await transaction.runStatement(sql);
      await transaction.runStatement(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }

  /** Waits for the running operation. Those still waiting reject with `closed`. */
  async close(): Promise<void> {
    if (this.isClosed) return;
    this.isClosed = true;
    await this.mutex.runExclusive(() => this.connection.close());
  }

  private runExclusively<Result>(operation: () => Promise<Result>, priority = 0): Promise<Result> {
    return this.mutex.runExclusive(() => {
      if (this.isClosed) throw new ClientError('closed');
      return operation();
    }, priority);
  }

  private async commitOperation<Result>(
    transaction: Transaction,
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    try {
      await transaction.runStatement('BEGIN IMMEDIATE');
      const result = await operation(transaction);
      await transaction.runStatement('COMMIT');
      return result;
    } catch (error) {
      // After a full disk or an I/O error, SQLite has already rolled back and this statement fails.
      await transaction.runStatement('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }
}

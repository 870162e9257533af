import { Mutex } from 'async-mutex';
import { CacheError, SessionClosedError } from '../errors';
import type { SqliteConnection, SqliteStore, SqlValue } from '../platform';
import { MIGRATIONS } from './migrations';

/** A template tag that executes one statement. Every interpolated value is a bound parameter. */
export type Sql = <Row = never>(
  strings: TemplateStringsArray,
  ...parameters: SqlValue[]
) => Promise<Row[]>;

/** op-sqlite reports no result code, so these match the texts of `sqlite3_errstr`. */
function convertToCacheError(error: unknown): CacheError | null {
  const message = String(error);
  if (message.includes('database or disk is full')) return new CacheError('cache_full', error);
  const isUnreadable = /disk image is malformed|is not a database|disk I\/O error/.test(message);
  return isUnreadable ? new CacheError('cache_unreadable', error) : null;
}

/** The device's SQLite database. Statements and transactions run one at a time, in call order. */
export class Cache {
  /** Called for every statement that fails because of the database file. */
  onFileError?: (error: CacheError) => void;
  private readonly mutex = new Mutex();
  private isClosed = false;

  private constructor(private readonly connection: SqliteConnection) {}

  static async open(store: SqliteStore): Promise<Cache> {
    const cache = new Cache(await store.openDatabase());
    try {
      await cache.executeStatement('PRAGMA foreign_keys = ON');
      // Overwrites deleted content, so that free pages keep no expired message.
      await cache.executeStatement('PRAGMA secure_delete = ON');
      await cache.applyMigrations();
      return cache;
    } catch (error) {
      await cache.close();
      throw error;
    }
  }

  readonly sql: Sql = (strings, ...parameters) =>
    this.mutex.runExclusive(() => this.executeStatement(strings.join('?'), parameters));

  /** `callback` must use the `sql` that it receives: `cache.sql` would wait for the transaction. */
  runTransaction<Result>(callback: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      await this.executeStatement('BEGIN');
      try {
        const result = await callback((strings, ...parameters) =>
          this.executeStatement(strings.join('?'), parameters),
        );
        await this.executeStatement('COMMIT');
        return result;
      } catch (error) {
        // ROLLBACK fails if SQLite has already rolled back, as it does on a full disk.
        await this.executeStatement('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  /** `secure_delete` does not reach the write-ahead log, which keeps earlier versions of pages. */
  async truncateWriteAheadLog(): Promise<void> {
    await this.sql`PRAGMA wal_checkpoint(TRUNCATE)`;
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) return;
      this.isClosed = true;
      await this.connection.close();
    });
  }

  private async executeStatement<Row>(
    statement: string,
    parameters: SqlValue[] = [],
  ): Promise<Row[]> {
    if (this.isClosed) throw new SessionClosedError('The cache is closed');
    try {
      return (await this.connection.execute(statement, parameters)) as Row[];
    } catch (error) {
      const cacheError = convertToCacheError(error);
      if (cacheError) this.onFileError?.(cacheError);
      throw cacheError ?? error;
    }
  }

  private applyMigrations(): Promise<void> {
    return this.runTransaction(async (sql) => {
      const [row] = await sql<{ user_version: number }>`PRAGMA user_version`;
      const statements = MIGRATIONS.slice(row?.user_version).flat();
      if (statements.length === 0) return;
      for (const statement of statements) await this.executeStatement(statement);
      await this.executeStatement(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
}

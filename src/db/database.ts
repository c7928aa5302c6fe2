import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { createRequiredContext } from '../lib/requiredContext';
import { createSerialQueue } from '../lib/serialQueue';
import type { ExecuteSql, SqliteService, SqlValue } from '../services/storage';
import migrations from './migrations/bundle.json';

/** What a repository function runs its statements on. */
export type Session = SqliteRemoteDatabase;
type Operation<Result> = (session: Session) => Promise<Result>;

/**
 * One connection behind one queue, so that no statement joins another caller's transaction.
 * Calling `read` or `write` inside an operation deadlocks: pass the session down instead.
 */
export interface Database {
  /** Connects and migrates. Can be called again after a failure, and never deletes the file. */
  open: () => Promise<void>;
  read: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** Runs `operation` in a transaction. */
  write: <Result>(operation: Operation<Result>) => Promise<Result>;
}

export class NewerSchemaError extends Error {}

export function createDatabase(sqlite: SqliteService): Database {
  const enqueueTask = createSerialQueue();
  let connection: ExecuteSql | undefined;

  function executeSql(source: string, parameters: SqlValue[] = []): Promise<unknown[][]> {
    if (!connection) throw new Error('Database.open must resolve before the first statement');
    return connection(source, parameters);
  }

  const session = drizzle(
    async (source, parameters: SqlValue[], method) => {
      const rows = await executeSql(source, parameters);
      // For `get`, Drizzle expects the row itself, or undefined when there is none.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // No batch callback. Drizzle ignores `casing` when the options are the second argument.
    undefined,
    { casing: 'snake_case' },
  );

  async function runTransaction<Result>(operation: Operation<Result>): Promise<Result> {
    await executeSql('BEGIN IMMEDIATE');
    try {
      const result = await operation(session);
      await executeSql('COMMIT');
      return result;
    } catch (error) {
      // After a full disk SQLite has already rolled back, and ROLLBACK itself fails.
      await Promise.allSettled([executeSql('ROLLBACK')]);
      throw error;
    }
  }

  async function applyMigrations(): Promise<void> {
    const version = Number((await executeSql('PRAGMA user_version'))[0]?.[0]);
    if (version === migrations.length) return;
    if (version > migrations.length) {
      throw new NewerSchemaError(
        `user_version is ${version}, expected at most ${migrations.length}`,
      );
    }
    await runTransaction(async () => {
      for (const statement of migrations.slice(version).flat()) await executeSql(statement);
      await executeSql(`PRAGMA user_version = ${migrations.length}`);
    });
  }

  async function openDatabase(): Promise<void> {
    connection ??= await sqlite.openConnection();
    await executeSql('PRAGMA busy_timeout = 5000');
    await executeSql('PRAGMA journal_mode = WAL');
    await executeSql('PRAGMA foreign_keys = ON');
    await applyMigrations();
  }

  return {
    open: () => enqueueTask(openDatabase),
    read: (operation) => enqueueTask(() => operation(session)),
    write: (operation) => enqueueTask(() => runTransaction(operation)),
  };
}

export const [DatabaseContext, useDatabase] = createRequiredContext<Database>('DatabaseContext');

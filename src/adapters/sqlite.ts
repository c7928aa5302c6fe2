import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqliteService, SqlValue } from '../services/storage';

const DATABASE_NAME = 'wakeline.db';

async function executeSql(
  connection: SQLiteDatabase,
  source: string,
  parameters: SqlValue[],
): Promise<unknown[][]> {
  const statement = await connection.prepareAsync(source);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
    return await result.getAllAsync();
  } finally {
    // finalizeAsync rejects only after a failed execution, and would replace that error.
    await Promise.allSettled([statement.finalizeAsync()]);
  }
}

export const sqlite: SqliteService = {
  async openConnection() {
    // On Android a shared handle closes when any of its wrappers is garbage-collected.
    const connection = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
    return (source, parameters) => executeSql(connection, source, parameters);
  },
};

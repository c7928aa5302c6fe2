import initSqlJs, { type Database } from 'sql.js';

import type { KeyValueService, SqliteService } from '../../src/services/storage';

/** Real SQLite in memory. Every connection sees the same data, as after an app restart. */
export function createMemorySqlite(): SqliteService {
  let sharedDatabase: Database | undefined;
  return {
    async openConnection() {
      const database = (sharedDatabase ??= new (await initSqlJs()).Database());
      return async (source, parameters) => database.exec(source, parameters)[0]?.values ?? [];
    },
  };
}

export function createMemoryKeyValue(): KeyValueService {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    removeItem: async (key) => void items.delete(key),
    setItem: async (key, value) => void items.set(key, value),
  };
}

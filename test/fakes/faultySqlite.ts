import type { SqliteService } from '../../src/services/storage';

const WRITE_STATEMENT = /^(insert|update|delete)/i;

export interface FaultySqlite extends SqliteService {
  setWriteFailure: (isEnabled: boolean) => void;
  /** Runs before each statement, and can throw or delay it. */
  onStatement: ((source: string) => void | Promise<void>) | null;
}

/** Wraps a real SQLite service so that statements can be observed or made to fail. */
export function createFaultySqlite(sqlite: SqliteService): FaultySqlite {
  let areWritesFailing = false;
  const faulty: FaultySqlite = {
    onStatement: null,
    setWriteFailure(isEnabled) {
      areWritesFailing = isEnabled;
    },
    async openConnection() {
      const executeSql = await sqlite.openConnection();
      return async (source, parameters) => {
        await faulty.onStatement?.(source);
        if (areWritesFailing && WRITE_STATEMENT.test(source))
          throw new Error('database or disk is full');
        return executeSql(source, parameters);
      };
    },
  };
  return faulty;
}

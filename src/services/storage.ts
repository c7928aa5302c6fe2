export type SqlValue = string | number | null;

/** Runs one statement and returns its rows as arrays of column values. */
export type ExecuteSql = (source: string, parameters: SqlValue[]) => Promise<unknown[][]>;

export interface SqliteService {
  openConnection: () => Promise<ExecuteSql>;
}

export interface KeyValueService {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

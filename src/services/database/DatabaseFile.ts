type SqlParameters = (string | number | null)[];

/** The part of expo-sqlite's `SQLiteDatabase` in use. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlParameters): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlParameters): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface DatabaseFile {
  /** Whether a database has been written. An empty file does not count. */
  exists(): Promise<boolean>;
  /** Opens or creates the file. The caller supplies the key. */
  connect(): Promise<SqlConnection>;
  /** Renames the file and its journal with `suffix`, so that `connect` creates a new one. */
  archive(suffix: string): Promise<void>;
}

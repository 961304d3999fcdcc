import type { RecordKey, StoredRecord } from '../../domain/records/recordTypes';
import type { DatabaseFile, SqlConnection } from './DatabaseFile';
import { MIGRATIONS } from './migrations';

export interface DatabaseContents {
  records: StoredRecord[];
  /** Encrypted state that belongs to this device alone, such as a sync cursor. */
  deviceValues: Record<string, unknown>;
}

export interface DatabaseChange {
  put?: StoredRecord[];
  purge?: RecordKey[];
  /** A null value removes its key. */
  deviceValues?: Record<string, unknown>;
}

/** One keyed connection. Callers must not overlap writes; the record store serialises them. */
export interface Database {
  readAll(): Promise<DatabaseContents>;
  /** Applies the whole change in one transaction, or none of it. */
  write(change: DatabaseChange): Promise<void>;
  close(): Promise<void>;
}

export class NewerDatabaseError extends Error {}

// expo-sqlite's own transaction helpers either open a second connection without the key or admit
// unrelated queries.
async function runTransaction(connection: SqlConnection, task: () => Promise<void>) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    await task();
    await connection.execAsync('COMMIT');
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrate(connection: SqlConnection) {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `Database version ${version} is newer than the supported version ${MIGRATIONS.length}`,
    );
  }
  if (version === MIGRATIONS.length) return;

  await runTransaction(connection, async () => {
    for (const migration of MIGRATIONS.slice(version)) await connection.execAsync(migration);
    await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

async function readAll(connection: SqlConnection): Promise<DatabaseContents> {
  // One JSON array crosses the native boundary much faster than one object for each row.
  const [row] = await connection.getAllAsync<{ records: string; deviceValues: string }>(
    `SELECT (SELECT '[' || coalesce(group_concat(json), '') || ']' FROM records) AS records,
            (SELECT json_group_object(key, json(json)) FROM device_values) AS deviceValues`,
    [],
  );
  if (!row) throw new Error('The query for all records returned no row');
  return { records: JSON.parse(row.records), deviceValues: JSON.parse(row.deviceValues) };
}

async function writeChange(
  connection: SqlConnection,
  { put = [], purge = [], deviceValues = {} }: DatabaseChange,
) {
  if (purge.length > 0) {
    await connection.runAsync(
      `DELETE FROM records WHERE (type, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
      [JSON.stringify(purge.map(({ type, id }) => [type, id]))],
    );
  }
  if (put.length > 0) {
    await connection.runAsync(
      `INSERT OR REPLACE INTO records SELECT value ->> 'type', value ->> 'id', value FROM json_each(?)`,
      [JSON.stringify(put)],
    );
  }
  for (const [key, value] of Object.entries(deviceValues)) {
    await (value === null
      ? connection.runAsync('DELETE FROM device_values WHERE key = ?', [key])
      : connection.runAsync('INSERT OR REPLACE INTO device_values VALUES (?, ?)', [
          key,
          JSON.stringify(value),
        ]));
  }
}

/** Rejects without modifying the file if `hexKey` is wrong or the file is damaged. */
export async function openDatabase(file: DatabaseFile, hexKey: string): Promise<Database> {
  if (!/^[0-9a-f]{64}$/i.test(hexKey)) throw new Error('hexKey must be 64 hexadecimal digits');

  const connection = await file.connect();
  try {
    await connection.execAsync(`PRAGMA key = "x'${hexKey}'"`);
    await migrate(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return {
    readAll: () => readAll(connection),
    write: (change) => runTransaction(connection, () => writeChange(connection, change)),
    close: () => connection.closeAsync(),
  };
}

import { existsSync, renameSync, statSync } from 'node:fs';

import Sqlite from 'better-sqlite3-multiple-ciphers';

/** A DatabaseFile on real SQLite, in SQLCipher 4's format. `path` may be ':memory:'. */
export function createSqliteFile(path) {
  const file = {
    path,
    /** The latest connection, for a test that inspects it or limits its size. */
    sqlite: null,
    exists: async () => existsSync(path) && statSync(path).size > 0,
    async connect() {
      const sqlite = new Sqlite(path);
      sqlite.pragma("cipher = 'sqlcipher'");
      sqlite.pragma('legacy = 4');
      file.sqlite = sqlite;
      return {
        async execAsync(sql) {
          // An in-memory database cannot have a key.
          if (path !== ':memory:' || !sql.startsWith('PRAGMA key')) sqlite.exec(sql);
        },
        runAsync: async (sql, parameters) => sqlite.prepare(sql).run(parameters),
        getAllAsync: async (sql, parameters) => sqlite.prepare(sql).all(parameters),
        closeAsync: async () => void sqlite.close(),
      };
    },
    archive: async (suffix) => renameSync(path, `${path}.${suffix}`),
  };
  return file;
}

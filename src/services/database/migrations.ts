/** Migration N is element N - 1. Append to the list; never edit a released migration. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE records (
     type TEXT NOT NULL,
     id TEXT NOT NULL,
     json TEXT NOT NULL,
     PRIMARY KEY (type, id)
   );
   CREATE TABLE device_values (
     key TEXT PRIMARY KEY,
     json TEXT NOT NULL
   );`,

  `UPDATE records SET json = json_insert(json, '$.yearUnknown', json('false')) WHERE type = 'event';`,
];

import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile } from './DatabaseFile';

const DATABASE_NAME = 'yonday.db';

/** expo-sqlite's default directory is SQLite/ in the document directory on both platforms. */
function getFile(name: string): File {
  return new File(Paths.document, 'SQLite', name);
}

export const phoneDatabaseFile: DatabaseFile = {
  exists: async () => getFile(DATABASE_NAME).size > 0,
  connect: () => openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }),
  async archive(suffix) {
    // The journal goes first: left behind, it would be applied to the new database.
    for (const extension of ['-journal', '']) {
      const file = getFile(`${DATABASE_NAME}${extension}`);
      if (file.exists) file.rename(`${DATABASE_NAME}.${suffix}${extension}`);
    }
  },
};

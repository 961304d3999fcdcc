import { Directory, File, Paths } from 'expo-file-system';

import type { ResidualFiles } from './ResidualFiles';

/** Where exports and picked files are copied. The other cache directories belong to the system. */
const CACHE_DIRECTORY_NAMES = ['shared', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

export const phoneResidualFiles: ResidualFiles = {
  async removeAll() {
    const archivedEntries = [Paths.document, new Directory(Paths.document, 'SQLite')]
      .flatMap((directory) => directory.list())
      .filter((entry) => entry.name.includes('.archived-'));
    const cachedEntries = Paths.cache
      .list()
      .filter((entry) => entry instanceof File || CACHE_DIRECTORY_NAMES.includes(entry.name));
    for (const entry of [...archivedEntries, ...cachedEntries]) entry.delete();
  },
};

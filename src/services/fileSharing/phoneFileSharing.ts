import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from './FileSharing';

export const phoneFileSharing: FileSharing = {
  async shareFile({ name, mimeType, typeIdentifier, content }) {
    // On Android the receiving app reads the file after the sheet closes, so the previous file is
    // removed here rather than after sharing.
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) directory.delete();
    directory.create();

    const file = new File(directory, name);
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: typeIdentifier });
  },
};

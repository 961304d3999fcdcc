import { Directory, File, Paths } from 'expo-file-system';

import type { FileDirectory } from './FileDirectory';

export function createPhoneFileDirectory(directoryName: string): FileDirectory {
  const getDirectory = () => new Directory(Paths.document, directoryName);
  const getFile = (name: string) => new File(getDirectory(), name);

  return {
    async read(name) {
      const file = getFile(name);
      return file.exists ? file.bytes() : null;
    },
    async write(name, bytes) {
      getDirectory().create({ idempotent: true });
      getFile(name).write(bytes);
    },
    async remove(name) {
      const file = getFile(name);
      if (file.exists) file.delete();
    },
    async list() {
      const directory = getDirectory();
      return directory.exists ? directory.list().map((file) => file.name) : [];
    },
    async archive(suffix) {
      const directory = getDirectory();
      if (directory.exists) directory.rename(`${directoryName}.${suffix}`);
    },
  };
}

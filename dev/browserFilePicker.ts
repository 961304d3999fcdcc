import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '../src/services/filePicker/FilePicker';

/** expo-file-system has no browser implementation, so the browser's own File is read. */
export const browserFilePicker: FilePicker = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readText: () => file.text(),
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};

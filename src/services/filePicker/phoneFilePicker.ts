import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from './FilePicker';

export function createPhoneFilePicker(): FilePicker {
  return {
    async pickFile() {
      // Any type is offered, because providers label .csv and .ics files inconsistently. A cache
      // copy would delay the refusal of a large file.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
      const [asset] = assets ?? [];
      if (!asset) return null;

      const file = new File(asset.uri);
      return {
        name: asset.name,
        byteCount: asset.size ?? file.size,
        readText: () => file.text(),
        readBytes: () => file.bytes(),
      };
    },
  };
}

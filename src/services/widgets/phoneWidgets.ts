import { requireNativeModule } from 'expo';
import { Directory, File } from 'expo-file-system';

import { renderWidgetImage } from './renderWidgetImage';
import type { WidgetService } from './WidgetService';

/** modules/widgets */
interface WidgetsModule {
  getDirectoryUri(): string;
  writeSnapshot(json: string): Promise<void>;
  reload(): Promise<void>;
}

export function createPhoneWidgets(): WidgetService {
  const nativeModule = requireNativeModule<WidgetsModule>('YondayWidgets');
  const getFile = (name: string) => new File(nativeModule.getDirectoryUri(), name);

  return {
    async readSnapshot() {
      const file = getFile('snapshot.json');
      return file.exists ? file.text() : null;
    },
    writeSnapshot: (json) => nativeModule.writeSnapshot(json),
    listImages: async () =>
      new Directory(nativeModule.getDirectoryUri())
        .list()
        .map(({ name }) => name)
        .filter((name) => name.endsWith('.jpg')),
    writeImage: async (image, photoBytes) =>
      getFile(image.name).write(renderWidgetImage(image, photoBytes)),
    removeImage: async (name) => getFile(name).delete(),
    reload: () => nativeModule.reload(),
  };
}

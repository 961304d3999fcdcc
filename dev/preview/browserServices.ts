import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPhoneCardCapture } from '../../src/services/cardCapture/phoneCardCapture';
import { phoneCryptography } from '../../src/services/cryptography/phoneCryptography';
import { createPhoneDevice } from '../../src/services/device/phoneDevice';
import type { FileSharing } from '../../src/services/fileSharing/FileSharing';
import { createCloudMediaStore } from '../../src/services/mediaStore/cloudMediaStore';
import { browserFilePicker } from '../browserFilePicker';
import type { DevServices } from '../DevServices';
import { createEmulatorServices } from '../emulatorServices';
import { createFakeDevice } from '../fakeDevice';
import { createFakeFilePicker } from '../fakeFilePicker';
import { createFakeServices } from '../fakeServices';
import { loadSkia } from '../loadSkia';
import { browserPhotoPicker } from './browserPhotoPicker';
import { browserDatabaseFile, browserKeychain, createBrowserDirectory } from './browserStorage';

const downloadingFileSharing: FileSharing = {
  async shareFile({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
};

export async function createBrowserServices(): Promise<DevServices> {
  await loadSkia();
  const device = createFakeDevice(createPhoneDevice());
  if (globalThis.testOptions?.now) device.setNow(globalThis.testOptions.now);
  const emulatorServices = createEmulatorServices(device);
  return {
    ...createFakeServices(device),
    ...emulatorServices,
    mediaStore: createCloudMediaStore(emulatorServices.backend),
    // PreviewFrame changes the direction without a restart.
    layoutDirection: { apply: () => 'applied', restartApp: async () => location.reload() },
    keyValueStore: AsyncStorage,
    cryptography: phoneCryptography,
    cardCapture: createPhoneCardCapture(),
    keychain: browserKeychain,
    databaseFile: browserDatabaseFile,
    photoDirectory: createBrowserDirectory('photos'),
    photoPicker: browserPhotoPicker,
    filePicker: createFakeFilePicker(browserFilePicker),
    fileSharing: downloadingFileSharing,
  };
}

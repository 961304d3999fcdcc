import { createStore, type StoreApi } from 'zustand/vanilla';

import { BackendError } from '../src/services/backend/Backend';
import type { FileDirectory } from '../src/services/fileDirectory/FileDirectory';
import type { MediaStore } from '../src/services/mediaStore/MediaStore';
import type { FakeDevice } from './fakeDevice';

export interface FakeMediaStore extends MediaStore {
  controls: StoreApi<{ shouldFail: boolean }>;
}

/** Keeps the images in `directory`. Only devices that share the directory share their photos. */
export function createFakeMediaStore(device: FakeDevice, directory: FileDirectory): FakeMediaStore {
  const controls = createStore(() => ({ shouldFail: false }));

  async function connect(): Promise<FileDirectory> {
    if (!device.isOnline() || controls.getState().shouldFail) {
      throw new BackendError('unavailable', 'The fake MediaStore is unreachable');
    }
    return directory;
  }

  return {
    controls,
    put: async (path, bytes) => (await connect()).write(path, bytes),
    get: async (path) => (await connect()).read(path),
    remove: async (path) => (await connect()).remove(path),
  };
}

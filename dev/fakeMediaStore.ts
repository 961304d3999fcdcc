import type { FileDirectory } from '../src/services/fileDirectory/FileDirectory';
import type { MediaStore } from '../src/services/mediaStore/MediaStore';
import type { FakeDevice } from './fakeDevice';

export function createFakeMediaStore(_device: FakeDevice, directory: FileDirectory): MediaStore {
  return { put: directory.write, get: directory.read, remove: directory.remove };
}

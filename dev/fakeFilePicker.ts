import type { FilePicker } from '../src/services/filePicker/FilePicker';
import type { FakeDevice } from './fakeDevice';

export function createFakeFilePicker(_device: FakeDevice): FilePicker {
  return {};
}

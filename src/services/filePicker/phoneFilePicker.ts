import type { FilePicker } from './FilePicker';

export function createPhoneFilePicker(): FilePicker {
  return {};
}

import type { FilePicker, PickedFile } from '../src/services/filePicker/FilePicker';

export interface FakeFilePicker extends FilePicker {
  /** The next `pickFile` call resolves to this file. */
  queueFile(name: string, content: string | Uint8Array): void;
}

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    byteCount: bytes.length,
    readText: async () => new TextDecoder().decode(bytes),
    readBytes: async () => bytes,
  };
}

/** With no file queued, `fallback` picks one; without a fallback, the user has cancelled. */
export function createFakeFilePicker(fallback?: FilePicker): FakeFilePicker {
  const queuedFiles: PickedFile[] = [];
  return {
    queueFile: (name, content) => void queuedFiles.push(createPickedFile(name, content)),
    pickFile: async () => queuedFiles.shift() ?? fallback?.pickFile() ?? null,
  };
}

/** The content is read on demand, so that a file can be refused by its size alone. */
export interface PickedFile {
  name: string;
  byteCount: number;
  readText(): Promise<string>;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

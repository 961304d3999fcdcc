export interface MediaStore {
  put(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null if there is no such image. */
  get(path: string): Promise<Uint8Array | null>;
  remove(path: string): Promise<void>;
}

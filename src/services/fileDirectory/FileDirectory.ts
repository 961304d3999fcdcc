/** A flat directory of binary files. */
export interface FileDirectory {
  /** Resolves to null if there is no such file. */
  read(name: string): Promise<Uint8Array | null>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
  /** Renames the directory with `suffix`, leaving this one empty. */
  archive(suffix: string): Promise<void>;
}

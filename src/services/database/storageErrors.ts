/** True for the errors with which SQLite and the file system report a full disk. */
export function isStorageFull(error: unknown): boolean {
  return /disk is full|SQLITE_FULL|ENOSPC|No space left|out of space/i.test(String(error));
}

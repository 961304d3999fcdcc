export interface SharedFile {
  name: string;
  mimeType: string;
  /** The Uniform Type Identifier that iOS uses instead of `mimeType`. */
  typeIdentifier: string;
  content: Uint8Array | string;
}

export interface FileSharing {
  /** Opens the system share sheet. Resolves when it closes, whether or not the user shared. */
  shareFile(file: SharedFile): Promise<void>;
}

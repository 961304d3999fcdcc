export interface PickedPhoto {
  /** A JPEG without metadata, of at most MAX_PHOTO_BYTES. */
  bytes: Uint8Array;
  /** #RRGGBB. */
  averageColor: string;
}

export interface PhotoPicker {
  /** Resolves to an empty list if the user cancels. */
  pickPhotos(maxCount: number): Promise<PickedPhoto[]>;
}

import type { WidgetImage } from '../../domain/widgets/snapshot';

/** The directory that the app shares with its widgets. It is outside the encrypted database. */
export interface WidgetService {
  /** Resolves to null before the first write. */
  readSnapshot(): Promise<string | null>;
  /** Replaces the snapshot atomically and redraws the placed widgets. */
  writeSnapshot(json: string): Promise<void>;
  listImages(): Promise<string[]>;
  writeImage(image: WidgetImage, photoBytes: Uint8Array | null): Promise<void>;
  removeImage(name: string): Promise<void>;
  /** Redraws the placed widgets. */
  reload(): Promise<void>;
}

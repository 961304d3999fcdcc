import type { SoundId } from '../../domain/reminders/sounds';

export interface SoundPlayer {
  /** Starts a preview of the sound, and stops the previous one. */
  play(soundId: SoundId): Promise<void>;
  stop(): void;
}

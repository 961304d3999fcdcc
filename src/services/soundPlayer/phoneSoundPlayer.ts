import type { SoundPlayer } from './SoundPlayer';

export function createPhoneSoundPlayer(): SoundPlayer {
  return {};
}

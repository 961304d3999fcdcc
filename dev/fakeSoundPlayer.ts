import type { SoundId } from '../src/domain/reminders/sounds';
import type { SoundPlayer } from '../src/services/soundPlayer/SoundPlayer';
import type { FakeDevice } from './fakeDevice';

export function createFakeSoundPlayer(
  _device: FakeDevice,
): SoundPlayer & { playedSoundIds: SoundId[] } {
  const playedSoundIds: SoundId[] = [];
  return {
    playedSoundIds,
    play: async (soundId) => void playedSoundIds.push(soundId),
    stop: () => undefined,
  };
}

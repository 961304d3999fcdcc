import type { SoundPlayer } from '../src/services/soundPlayer/SoundPlayer';
import type { FakeDevice } from './fakeDevice';

export function createFakeSoundPlayer(_device: FakeDevice): SoundPlayer {
  return {};
}

import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { SoundId } from '../../domain/reminders/sounds';
import type { SoundPlayer } from './SoundPlayer';

const SOUND_ASSETS: Record<SoundId, number> = {
  chime: require('../../../assets/sounds/chime.wav'),
  marimba: require('../../../assets/sounds/marimba.wav'),
  harp: require('../../../assets/sounds/harp.wav'),
  droplet: require('../../../assets/sounds/droplet.wav'),
  sunrise: require('../../../assets/sounds/sunrise.wav'),
  birdsong: require('../../../assets/sounds/birdsong.wav'),
};

export function createPhoneSoundPlayer(): SoundPlayer {
  let player: AudioPlayer | undefined;

  return {
    async play(soundId) {
      // The user asked for the preview, so it ignores the silent switch. Their music continues.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
      player ??= createAudioPlayer();
      player.replace(SOUND_ASSETS[soundId]);
      player.play();
    },
    stop: () => player?.pause(),
  };
}

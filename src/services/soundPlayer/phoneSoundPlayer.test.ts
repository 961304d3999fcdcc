import { readFileSync } from 'node:fs';

import { createAudioPlayer } from 'expo-audio';

import { getSoundFileName, SOUND_IDS } from '../../domain/reminders/sounds';
import { createPhoneSoundPlayer } from './phoneSoundPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function setUpPlayer() {
  const player = { replace: jest.fn(), play: jest.fn(), pause: jest.fn() };
  createAudioPlayer.mockReset().mockReturnValue(player);
  return { player, soundPlayer: createPhoneSoundPlayer() };
}

test('previews share one player, so that they never overlap', async () => {
  const { player, soundPlayer } = setUpPlayer();
  await soundPlayer.play('chime');
  await soundPlayer.play('harp');
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(player.play).toHaveBeenCalledTimes(2);
});

test('stop pauses the preview', async () => {
  const { player, soundPlayer } = setUpPlayer();
  await soundPlayer.play('chime');
  soundPlayer.stop();
  expect(player.pause).toHaveBeenCalled();
});

test.each(SOUND_IDS)('the %s file is a wave within the iOS limit of 30 seconds', (soundId) => {
  const file = readFileSync(`assets/sounds/${getSoundFileName(soundId)}`);
  const bytesPerSecond = file.readUInt32LE(28);
  expect(file.toString('ascii', 8, 12)).toBe('WAVE');
  expect(file.length / bytesPerSecond).toBeLessThan(30);
});

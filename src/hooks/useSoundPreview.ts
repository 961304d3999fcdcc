import { useEffect } from 'react';

import type { SoundId } from '../domain/reminders/sounds';
import { useReportError } from './useAction';
import { useBaseStores } from './useStores';

/** Returns a function that plays a sound. Null, the system's sound, only stops the preview. */
export function useSoundPreview(): (soundId: SoundId | null) => void {
  const { soundPlayer } = useBaseStores().services;
  const reportError = useReportError();
  useEffect(() => () => soundPlayer.stop(), [soundPlayer]);

  return (soundId) => {
    if (soundId === null) soundPlayer.stop();
    else soundPlayer.play(soundId).catch((error) => reportError(error, 'sounds.previewFailed'));
  };
}

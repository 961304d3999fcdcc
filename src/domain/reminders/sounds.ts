/** Each has a file assets/sounds/<id>.wav, whose name must be a valid Android resource name. */
export const SOUND_IDS = ['chime', 'marimba', 'harp', 'droplet', 'sunrise', 'birdsong'] as const;

export type SoundId = (typeof SOUND_IDS)[number];

/** Returns null for no sound, and for one that only a newer version has. */
export function toKnownSound(soundId: string | null): SoundId | null {
  return SOUND_IDS.find((known) => known === soundId) ?? null;
}

export function getSoundFileName(soundId: SoundId): string {
  return `${soundId}.wav`;
}

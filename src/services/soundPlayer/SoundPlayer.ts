export type SoundPlayer = object;

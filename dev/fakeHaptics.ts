import type { HapticKind, Haptics } from '../src/services/haptics/Haptics';

export function createFakeHaptics(): Haptics & { playedKinds: HapticKind[] } {
  const playedKinds: HapticKind[] = [];
  return {
    playedKinds,
    async play(kind) {
      playedKinds.push(kind);
    },
  };
}

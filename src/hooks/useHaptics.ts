import { useCallback } from 'react';

import type { HapticKind } from '../services/haptics/Haptics';
import { useBaseStores } from './useStores';

/** The only caller of the haptics service, so that the user's setting always applies. */
export function useHaptics(): (kind: HapticKind) => void {
  const { services, settings, diagnostics } = useBaseStores();
  return useCallback(
    (kind) => {
      const { hapticsOn, hapticPattern } = settings.getState();
      if (!hapticsOn) return;
      services.haptics.play(kind, hapticPattern).catch((error) => diagnostics.getState().logError('haptics.play', error));
    },
    [services, settings, diagnostics],
  );
}

import { useCallback, useContext } from 'react';

import { getLimits } from '../domain/limits';
import type { HapticKind } from '../services/haptics/Haptics';
import { StoresContext, useBaseStores } from './useStores';

/** Plays feedback according to the user's haptics setting and pattern. */
export function useHaptics(): (kind: HapticKind) => void {
  const { services, settings, diagnostics } = useBaseStores();
  // Absent on the recovery screen.
  const entitlement = useContext(StoresContext)?.entitlement;
  return useCallback(
    (kind) => {
      const { hapticsOn, hapticPattern } = settings.getState();
      if (!hapticsOn) return;
      const { hasCustomSounds } = getLimits(entitlement?.getState().isPremium ?? false);
      services.haptics
        .play(kind, hasCustomSounds ? hapticPattern : 'standard')
        .catch((error) => diagnostics.getState().logError('haptics.play', error));
    },
    [services, settings, diagnostics, entitlement],
  );
}

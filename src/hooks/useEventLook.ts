import { useMemo } from 'react';

import { useIsPremium } from './useStores';
import type { EventAppearance } from '../domain/records/event';
import { type EventLook, getEventLook } from '../theme/eventLook';

export function useEventLook({
  themeId,
  fontId,
  colors,
  backgroundUrl,
}: EventAppearance): EventLook {
  const isPremium = useIsPremium();
  return useMemo(
    () => getEventLook({ themeId, fontId, colors, backgroundUrl }, isPremium),
    [themeId, fontId, colors, backgroundUrl, isPremium],
  );
}

import { useMemo } from 'react';

import type { EventAppearance } from '../domain/records/event';
import { type EventLook, getEventLook } from '../theme/eventLook';
import { useIsPremium } from './useStores';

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

import type { StoreApi } from 'zustand/vanilla';

import type { DeviceStore } from '../deviceStore';

/** Keeps the work out of the frames that follow a launch or a save. */
export const REFRESH_DELAY_MS = 600;

/** Calls `refresh` after launch, and once after each burst of changes to `sources`. */
export function startAutoRefresh(
  device: DeviceStore,
  sources: Pick<StoreApi<unknown>, 'subscribe'>[],
  refresh: () => Promise<void>,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRefresh() {
    clearTimeout(timer);
    // Timers stop in the background, which is exactly when the user sees the result.
    if (device.getState().isForeground) timer = setTimeout(refresh, REFRESH_DELAY_MS);
    else void refresh();
  }

  const unsubscribers = sources.map((source) => source.subscribe(scheduleRefresh));
  scheduleRefresh();
  return () => {
    clearTimeout(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}

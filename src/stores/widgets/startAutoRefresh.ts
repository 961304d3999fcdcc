import type { StoreApi } from 'zustand/vanilla';

import type { DeviceStore } from '../deviceStore';

/** Keeps the work out of the frames that follow a launch or a save. */
const REFRESH_DELAY_MS = 600;
const STEPS_PER_TASK = 10;

/**
 * Calls `refresh` after launch, and once after each burst of changes to `sources`. In the
 * foreground the steps of `prepare` run first, a few in each task, so that touches are not delayed.
 */
export function startAutoRefresh(
  device: DeviceStore,
  sources: Pick<StoreApi<unknown>, 'subscribe'>[],
  refresh: () => Promise<void>,
  prepare: () => Iterator<void> = () => [].values(),
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runSteps(steps: Iterator<void>) {
    for (let stepCount = 0; stepCount < STEPS_PER_TASK; stepCount += 1) {
      if (steps.next().done) return void refresh();
    }
    timer = setTimeout(() => runSteps(steps));
  }

  function scheduleRefresh() {
    clearTimeout(timer);
    // Timers stop in the background, which is exactly when the user sees the result.
    if (device.getState().isForeground)
      timer = setTimeout(() => runSteps(prepare()), REFRESH_DELAY_MS);
    else void refresh();
  }

  const unsubscribers = sources.map((source) => source.subscribe(scheduleRefresh));
  scheduleRefresh();
  return () => {
    clearTimeout(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
